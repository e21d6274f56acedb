import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMember } from '../../context/AccountContext';
import { useLocale } from '../../context/LocaleContext';
import { canAccess } from '../../functions/shared/entitlement';
import { useSpaces } from '../../hooks/posts/useSpaces';
import Chip from '../ui/Chip';

/** One chip for each space, which opens it. The parent lays them out. */
export default function SpaceChips() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const { getLocalizedText } = useLocale();
  const { data: spaces = [] } = useSpaces();

  return spaces.map((space) => (
    <Chip
      key={space.id}
      label={getLocalizedText(space, 'name')}
      {...(!canAccess(member, space) && { icon: 'lock-closed', accessibilityHint: t('posts.card.locked') })}
      onPress={() => navigation.navigate('Space', { spaceId: space.id })}
    />
  ));
}
