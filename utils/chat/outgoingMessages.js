import { toImageFields } from '../../functions/shared/images';
import { isBlank } from '../../functions/shared/text';

/** Returns a draft as `{ text, attachment? }` messages. The text is the last image's caption, or its own. */
export function splitDraft({ text, attachments }) {
  const messages = attachments.map((attachment) => ({ text: null, attachment }));
  if (isBlank(text)) return messages;

  const lastAttachment = attachments.at(-1);
  return lastAttachment?.kind === 'image'
    ? messages.with(-1, { text: text.trim(), attachment: lastAttachment })
    : [...messages, { text: text.trim() }];
}

/** Returns the outbox `item` in the shape of a stored message. `media` is its attachment with local URLs. */
export function toUnsentMessage({ item, media, senderId }) {
  const { conversationId, type, text } = item.payload;

  return {
    id: item.id,
    conversationId,
    senderId,
    type,
    text,
    mediaUrl: media?.url ?? null,
    imageDetails: type === 'image' ? toImageFields([media]).imageDetails : null,
    durationSec: media?.durationSec ?? null,
    waveform: media?.waveform ?? null,
    createdAt: item.createdAt,
    status: item.status === 'pending' ? 'sending' : item.status,
    reason: item.reason,
  };
}

/** True while `message` is in the outbox: `sending`, `failed` or `refused`. */
export function isUnsent(message) {
  return ['sending', 'failed', 'refused'].includes(message.status);
}
