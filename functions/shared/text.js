const INVISIBLE_CHARACTERS = /[\s\p{Default_Ignorable_Code_Point}\u2800]/gu;
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const RTL_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const LINKS_AND_MENTIONS = /\S+:\/\/\S+|www\.\S+|\S*@\S+/gi;
const WORDS = /\p{L}[\p{L}\p{M}]*/gu;
const MARKS_AND_TATWEEL = /[\p{M}\p{Default_Ignorable_Code_Point}\u0640]/gu;
// Applied after NFKD, which has already split hamza and madda from their carrier letters.
const LETTER_VARIANTS = { ٱ: 'ا', ة: 'ه', ى: 'ي', ی: 'ي', ک: 'ك' };
const LETTER_VARIANT_PATTERN = new RegExp(`[${Object.keys(LETTER_VARIANTS).join('')}]`, 'g');
// Repeats, so that "الألوان" and "الوان" reduce to the same stem. At least two letters remain.
const DEFINITE_ARTICLE = /^(?:ال)+(?=\p{L}{2})/u;

/** True for text made only of white space and invisible marks. */
export function isBlank(text) {
  return text.replace(INVISIBLE_CHARACTERS, '') === '';
}

function toLatinDigits(text) {
  // Both digit blocks start at a multiple of 16, so the low four bits are the value.
  return text.replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

export function getLocaleDirection(locale) {
  return locale === 'ar' ? 'rtl' : 'ltr';
}

/**
 * Returns the direction of most words in `text`; the first word breaks a tie. Links, mentions, digits
 * and emoji do not count, so text without words gives `fallbackDirection`.
 */
export function getTextDirection(text, fallbackDirection) {
  const words = text.replace(LINKS_AND_MENTIONS, ' ').match(WORDS);
  if (!words) return fallbackDirection;

  const rtlWordCount = words.filter((word) => RTL_LETTER.test(word)).length;
  const ltrWordCount = words.length - rtlWordCount;
  if (rtlWordCount === ltrWordCount) return RTL_LETTER.test(words[0]) ? 'rtl' : 'ltr';
  return rtlWordCount > ltrWordCount ? 'rtl' : 'ltr';
}

export function normalizeEmail(text) {
  return toLatinDigits(text).replace(INVISIBLE_CHARACTERS, '').toLowerCase();
}

export function normalizeSignInCode(text) {
  return toLatinDigits(text).replace(/\D/g, '');
}

/** Folds case, diacritics, tatweel, hamza forms, taa marbuta, digits and the definite article. */
export function normalizeSearchText(text) {
  return toLatinDigits(text.normalize('NFKD'))
    .toLowerCase()
    .replace(MARKS_AND_TATWEEL, '')
    .replace(LETTER_VARIANT_PATTERN, (letter) => LETTER_VARIANTS[letter])
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean)
    .map((word) => word.replace(DEFINITE_ARTICLE, ''))
    .join(' ');
}

/** Cuts `text` to at most `maxLength` UTF-16 units, the ellipsis included, between whole characters. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) return text;

  // A character is a flag, or a code point with its marks, skin tone and joined emoji.
  const characters = text.match(/\p{RI}\p{RI}|.(?:[\p{M}\p{Emoji_Modifier}]|\u200D.)*/gsu);
  let truncatedText = '';
  for (const character of characters) {
    if (truncatedText.length + character.length >= maxLength) break;
    truncatedText += character;
  }
  return `${truncatedText}…`;
}
