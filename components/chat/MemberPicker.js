import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { GROUP_MEMBER_MAX_COUNT } from '../../functions/shared/limits';
import { useOverlays } from '../../hooks/useOverlays';
import { isolateText } from '../../utils/bidi';
import Chip from '../ui/Chip';
import ChipRow from '../ui/ChipRow';
import Text from '../ui/Text';
import MemberSearchList from './MemberSearchList';

/** Chooses `selection`, a list of `{ id, displayName }`, to join the group's `memberIds` within its limit. */
export default function MemberPicker({ memberIds, selection, error, onChange }) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const selectedIds = selection.map((member) => member.id);
  const memberCount = memberIds.length + selection.length;

  function toggleMember({ id, displayName }) {
    if (selectedIds.includes(id)) onChange(selection.filter((member) => member.id !== id));
    else if (memberCount < GROUP_MEMBER_MAX_COUNT) onChange([...selection, { id, displayName }]);
    else showToast(t('refusals.groupFull'), { tone: 'danger' });
  }

  const header = (
    <>
      <Text variant="caption" color="muted" aria-live="polite" style={styles.capacity}>
        {t('chat.capacity', { memberCount, maxCount: GROUP_MEMBER_MAX_COUNT })}
      </Text>
      <ChipRow>
        {selection.map((member) => (
          <Chip
            key={member.id}
            isSelected
            icon="close"
            label={isolateText(member.displayName)}
            aria-label={t('chat.removeMember', { name: member.displayName })}
            onPress={() => toggleMember(member)}
          />
        ))}
      </ChipRow>
    </>
  );

  return (
    <MemberSearchList
      excludedIds={memberIds}
      selectedIds={selectedIds}
      onSelect={toggleMember}
      header={header}
      error={error}
    />
  );
}

const styles = StyleSheet.create({
  capacity: { paddingHorizontal: SPACING.lg },
});
