// A link ends at white space, and before the punctuation that closes its sentence.
const LINK_PATTERN = /(\b(?:https?:\/\/|www\.)[^\s<>]*[^\s<>.,:;!?'")\]،؛؟»…])/i;

/** Splits `text` into `{ text, url? }` parts. The app opens only https, so every `url` uses it. */
export function splitLinks(text) {
  return text
    .split(LINK_PATTERN)
    .map((part, index) =>
      // split() puts the captured links at the odd indexes.
      index % 2 === 0 ? { text: part } : { text: part, url: part.replace(/^(https?:\/\/)?/i, 'https://') },
    )
    .filter((part) => part.text !== '');
}
