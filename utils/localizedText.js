import { isBlank } from '../functions/shared/text';

const FIELD_SUFFIXES = { ar: 'Ar', en: 'En' };

/**
 * Reads the field pair `<fieldName>Ar` and `<fieldName>En`: in `locale` when it has text, else in the other
 * language. Returns `{ text, lang }`, with empty text when neither has any.
 */
export function getLocalizedField(document, fieldName, locale) {
  const candidates = (locale === 'ar' ? ['ar', 'en'] : ['en', 'ar']).map((lang) => ({
    text: document?.[`${fieldName}${FIELD_SUFFIXES[lang]}`],
    lang,
  }));
  return (
    candidates.find(({ text }) => typeof text === 'string' && !isBlank(text)) ?? { text: '', lang: locale }
  );
}
