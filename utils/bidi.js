const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const DIRECTION_MARKS = { rtl: '\u200F', ltr: '\u200E' };
// Embeddings, overrides and isolates inside a name could reorder the sentence around it.
const DIRECTION_CONTROLS = /[\u202A-\u202E\u2066-\u2069]/g;
const ISOLATED_SEGMENT = /(\u2068[^\u2069]*\u2069)/;

/** Keeps a name or title from reordering the sentence around it. Numbers stay as they are. */
export function isolateText(text) {
  if (!/\p{L}/u.test(text)) return text;
  return `${FIRST_STRONG_ISOLATE}${text.replace(DIRECTION_CONTROLS, '')}${POP_DIRECTIONAL_ISOLATE}`;
}

/** Splits a translated sentence into `{ text, isIsolated }` segments; its names and titles are isolated. */
export function splitIsolatedText(sentence) {
  return sentence
    .split(ISOLATED_SEGMENT)
    .filter(Boolean)
    .map((text) => ({ text, isIsolated: text.startsWith(FIRST_STRONG_ISOLATE) }));
}

/** Android orders each line by its first strong character, so each line gets a mark. For display only. */
export function markLineDirection(text, direction) {
  return text.replace(/^/gm, DIRECTION_MARKS[direction]);
}
