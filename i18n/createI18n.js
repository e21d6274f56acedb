// Hermes has no Intl.PluralRules, and without it i18next silently picks the wrong Arabic forms.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { isolateText } from '../utils/bidi';
import arabicCatalogues from './ar';
import englishCatalogues from './en';

const CATALOGUES_BY_LOCALE = { ar: arabicCatalogues, en: englishCatalogues };

export function createI18n(locale) {
  const i18n = createInstance();
  // Interpolated values are never markup; the escape hook isolates their direction instead.
  i18n.init({ lng: locale, resources: {}, initAsync: false, interpolation: { escape: isolateText } });

  // The catalogues merge deeply, so each feature adds its own keys under `refusals`.
  CATALOGUES_BY_LOCALE[locale].forEach((catalogue) =>
    i18n.addResourceBundle(locale, 'translation', catalogue, true),
  );
  return i18n;
}
