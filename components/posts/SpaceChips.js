import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMember } from '../../context/AccountContext';
import { useLocale } from '../../context/LocaleContext';
import { canAccess } from '../../functions/shared/entitlement';
import { useAllSpaces, useSpaces } from '../../hooks/posts/useSpaces';
import { INITIAL_SPACE_COUNT } from '../../services/posts/spaces';
import Chip from '../ui/Chip';

function SpaceChip({ space }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getLocalizedText } = useLocale();
  const isLocked = !canAccess(useMember(), space);

  return (
    <Chip
      label={getLocalizedText(space, 'name')}
      {...(isLocked && { icon: 'lock-closed', accessibilityHint: t('posts.card.locked') })}
      onPress={() => navigation.navigate('Space', { spaceId: space.id })}
    />
  );
}

/** One chip for each space, which opens it. The parent lays them out. */
export default function SpaceChips() {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { data: initialSpaces = [] } = useSpaces();
  const allSpacesQuery = useAllSpaces({ enabled: isExpanded });
  const allSpaces = isExpanded ? allSpacesQuery.data : undefined;

  function showAllSpaces() {
    setIsExpanded(true);
    if (allSpacesQuery.isError) allSpacesQuery.refetch();
  }

  return (
    <>
      {(allSpaces ?? initialSpaces).map((space) => (
        <SpaceChip key={space.id} space={space} />
      ))}
      {!allSpaces && initialSpaces.length === INITIAL_SPACE_COUNT && (
        <Chip icon="ellipsis-horizontal" label={t('posts.space.showAll')} onPress={showAllSpaces} />
      )}
    </>
  );
}
