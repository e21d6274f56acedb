import { callFunction } from '../firebase/callFunction';
import { getErrorReason } from '../firebase/errors';
import { getMessagesKey } from './messages';

function buildContent({ type, text }, [media]) {
  if (type === 'image') return { type, text, image: media };
  if (type === 'text') return { type, text };
  return { type, mediaUrl: media.url, durationSec: media.durationSec, waveform: media.waveform };
}

// The response can arrive before the listener's snapshot, and the message must stay listed in between.
function cacheSentMessage({ queryClient, result: message }) {
  queryClient.setQueryData(getMessagesKey(message.conversationId), (page) => {
    const isNewest = page?.items.every((item) => item.sequence < message.sequence);
    return isNewest ? { ...page, items: [message, ...page.items] } : undefined;
  });
}

async function sendReadMark({ payload, firebase }) {
  try {
    await callFunction(firebase.functions, 'markConversationRead', payload);
  } catch (error) {
    // The member has since left the group, so the read mark is obsolete.
    if (!['notInConversation', 'notFound'].includes(getErrorReason(error))) throw error;
  }
}

export default {
  /** The payload is `{ conversationId, type, text }`; an image or a voice note is the one attachment. */
  chatMessage: {
    sendItem: ({ id, payload, media, firebase }) =>
      callFunction(firebase.functions, 'createChatMessage', {
        conversationId: payload.conversationId,
        messageId: id,
        content: buildContent(payload, media),
      }),
    onSent: cacheSentMessage,
  },

  /** The payload is `{ conversationId, sequence }`. */
  conversationRead: { isBackground: true, keepsLastOnly: true, sendItem: sendReadMark },
};
