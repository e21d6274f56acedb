import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import HiddenMemberRow from '../../components/safety/HiddenMemberRow';
import EmptyState from '../../components/ui/EmptyState';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import Text from '../../components/ui/Text';
import { SPACING } from '../../constants/theme';
import { useHiddenContent } from '../../hooks/safety/useHiddenContent';
import { getReportedUserIds } from '../../utils/safety/createHiddenFilter';

const renderMember = ({ item }) => <HiddenMemberRow userId={item.id} />;

export default function BlockedUsersScreen() {
  const { t } = useTranslation();
  const { blockedUserIds, hiddenTargetIds, blocksQuery } = useHiddenContent();
  const members = useMemo(
    () => [...new Set([...blockedUserIds, ...getReportedUserIds(hiddenTargetIds)])].map((id) => ({ id })),
    [blockedUserIds, hiddenTargetIds],
  );

  return (
    <Screen title={t('safety.blockedUsers.title')}>
      <PagedList
        query={blocksQuery}
        items={members}
        renderItem={renderMember}
        header={
          members.length > 0 && (
            <Text color="secondary" style={styles.intro}>
              {t('safety.blockedUsers.intro')}
            </Text>
          )
        }
        emptyState={
          <EmptyState
            icon="ban-outline"
            title={t('safety.blockedUsers.emptyTitle')}
            message={t('safety.blockedUsers.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
