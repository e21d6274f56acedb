import { useTranslation } from 'react-i18next';

import Chip from '../ui/Chip';
import Row from '../ui/Row';
import Text from '../ui/Text';

const LANGUAGES = ['ar', 'en'];

export default function LanguageField({ lang, onChange }) {
  const { t } = useTranslation();

  return (
    <Row isSpread isWrapping>
      <Text color="secondary">{t('posts.compose.language')}</Text>
      <Row>
        {LANGUAGES.map((language) => (
          <Chip
            key={language}
            label={t(`posts.languages.${language}`)}
            isSelected={language === lang}
            onPress={() => onChange(language)}
          />
        ))}
      </Row>
    </Row>
  );
}
