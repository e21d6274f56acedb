import { useTranslation } from 'react-i18next';

import { useLocale } from '../../context/LocaleContext';

/** Returns `getTitle(document)`, for documents with `title` and for those with `titleAr` and `titleEn`. */
export function useGetTitle() {
  const { t } = useTranslation();
  const { getLocalizedText } = useLocale();
  return (document) => document.title || getLocalizedText(document, 'title') || t('learn.untitled');
}
