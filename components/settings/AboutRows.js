import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useContactSupport } from '../../hooks/accounts/useContactSupport';
import ListRow from '../ui/ListRow';
import RowGroup from './RowGroup';

export default function AboutRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { supportEmail, contactSupport } = useContactSupport();

  return (
    <RowGroup title={t('settings.sections.about')}>
      <ListRow
        icon="document-text-outline"
        label={t('legal.terms.title')}
        onPress={() => navigation.navigate('Legal', { document: 'terms' })}
      />
      <ListRow
        icon="shield-outline"
        label={t('legal.privacy.title')}
        onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
      />
      <ListRow
        icon="mail-outline"
        label={t('settings.contact')}
        description={supportEmail}
        onPress={contactSupport}
      />
    </RowGroup>
  );
}
