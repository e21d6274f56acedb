import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useMemberSearch } from '../../hooks/chat/useMemberSearch';
import EmptyState from '../ui/EmptyState';
import ErrorText from '../ui/ErrorText';
import PagedList from '../ui/PagedList';
import SearchField from '../ui/SearchField';
import SkeletonRows from '../ui/SkeletonRows';
import Text from '../ui/Text';
import MemberOption, { OPTION_AVATAR_SIZE } from './MemberOption';

const renderOption = ({ item, extraData }) => <MemberOption profile={item} {...extraData} />;

/**
 * Finds members by name. Until a name is typed it shows `header` and the mentors. With `selectedIds` the
 * rows are checkboxes. `busyId` shows a spinner on one row.
 */
export default function MemberSearchList({ excludedIds, selectedIds, busyId, onSelect, header, error }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const { query, profiles, isSearching } = useMemberSearch({ text, excludedIds });

  const optionProps = useMemo(() => {
    function selectProfile(profile) {
      // Multiple selection clears the search text after each choice.
      if (selectedIds) setText('');
      onSelect(profile);
    }
    return { selectedIds, busyId, onSelect: selectProfile };
  }, [selectedIds, busyId, onSelect]);

  return (
    <>
      <SearchField label={t('chat.searchMembers')} value={text} onChangeText={setText} style={styles.field} />
      <ErrorText style={styles.error}>{error}</ErrorText>
      <PagedList
        query={query}
        items={profiles}
        renderItem={renderOption}
        extraData={optionProps}
        header={
          !isSearching && (
            <>
              {header}
              {profiles?.length > 0 && (
                <Text role="heading" variant="label" color="muted" style={styles.heading}>
                  {t('chat.mentors')}
                </Text>
              )}
            </>
          )
        }
        skeleton={<SkeletonRows pictureSize={OPTION_AVATAR_SIZE} />}
        emptyState={
          <EmptyState
            icon="search"
            title={t(isSearching ? 'chat.noMembersTitle' : 'chat.searchPromptTitle')}
            message={t(isSearching ? 'chat.noMembersMessage' : 'chat.searchPromptMessage')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
  error: { marginHorizontal: SPACING.lg, marginBottom: SPACING.xs },
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
