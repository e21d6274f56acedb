import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useContactSupport } from '../../hooks/accounts/useContactSupport';
import { useSignOut } from '../../hooks/accounts/useSignOut';
import Card from '../ui/Card';
import EmptyState from '../ui/EmptyState';
import ListRow from '../ui/ListRow';
import Tag from '../ui/Tag';

/** `reason` is the reason of the report that led to it; a suspension made in the console has none. */
export default function SuspensionNotice({ reason }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { supportEmail, contactSupport } = useContactSupport();
  const { signOut } = useSignOut();
  const options = [
    {
      icon: 'mail-outline',
      label: t('safety.suspension.appeal'),
      description: supportEmail,
      onPress: contactSupport,
    },
    {
      icon: 'document-text-outline',
      label: t('safety.suspension.terms'),
      onPress: () => navigation.navigate('Legal', { document: 'terms' }),
    },
    { icon: 'log-out-outline', label: t('accounts.signOut.action'), trailing: null, onPress: signOut },
    {
      icon: 'trash-outline',
      label: t('deletion.title'),
      isDestructive: true,
      onPress: () => navigation.navigate('DeleteAccount'),
    },
  ];

  return (
    <>
      <EmptyState
        icon="hand-left-outline"
        color="danger"
        title={t('safety.suspension.title')}
        message={t('safety.suspension.message')}
      >
        {reason && (
          <Tag
            color="danger"
            label={t('safety.suspension.reason', { reason: t(`safety.reasons.${reason}`) })}
          />
        )}
      </EmptyState>
      <Card style={styles.options}>
        {options.map((option) => (
          <ListRow key={option.icon} {...option} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  options: { paddingVertical: SPACING.xs },
});
