import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useMemberSearch } from '../../hooks/chat/useMemberSearch';
import EmptyState from '../ui/EmptyState';
import PagedList from '../ui/PagedList';
import SearchField from '../ui/SearchField';
import Text from '../ui/Text';
import MemberOption from './MemberOption';

const renderOption = ({ item, extraData }) => <MemberOption profile={item} {...extraData} />;

/**
 * Finds members by name, and lists the mentors until a name is typed. With `selectedIds` the rows are
 * checkboxes. `busyId` shows a spinner on one row.
 */
export default function MemberSearchList({ excludedIds, selectedIds, busyId, onSelect, header }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const { query, profiles, isSearching } = useMemberSearch({ text, excludedIds });
  const optionProps = useMemo(() => ({ selectedIds, busyId, onSelect }), [selectedIds, busyId, onSelect]);

  return (
    <>
      <SearchField label={t('chat.searchMembers')} value={text} onChangeText={setText} style={styles.field} />
      <PagedList
        query={query}
        items={profiles}
        renderItem={renderOption}
        extraData={optionProps}
        header={
          <>
            {header}
            {!isSearching && profiles?.length > 0 && (
              <Text role="heading" variant="label" color="muted" style={styles.heading}>
                {t('chat.mentors')}
              </Text>
            )}
          </>
        }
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
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
