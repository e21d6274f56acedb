import { getPreviewText } from './recentMessages.js';

const LABELS_BY_LOCALE = {
  ar: { image: 'صورة', voice: 'رسالة صوتية' },
  en: { image: 'Image', voice: 'Voice note' },
};

/** Returns the `{ title, body }` of the push for `message`. */
export function buildMessagePush({ conversation, message, sender, locale }) {
  const labels = LABELS_BY_LOCALE[locale] ?? LABELS_BY_LOCALE.ar;
  const summary = getPreviewText(message.text) ?? labels[message.type];
  if (conversation.type === 'direct') return { title: sender.displayName, body: summary };

  // The isolate marks keep a name in the other script from reordering the message.
  return { title: conversation.title, body: `\u2068${sender.displayName}\u2069: ${summary}` };
}
