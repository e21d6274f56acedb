import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMember } from '../../context/AccountContext';
import { canAccess } from '../../functions/shared/entitlement';

/** Returns the props of a button that opens Compose in the optional `space`, or the paywall if that is locked. */
export function useComposeAction(space) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const label = t('posts.compose.newTitle');

  if (space && !canAccess(member, space)) {
    return { label, icon: 'lock-closed', onPress: () => navigation.navigate('Paywall') };
  }
  return { label, icon: 'add', onPress: () => navigation.navigate('Compose', { spaceId: space?.id }) };
}
