import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useMember } from '../../context/AccountContext';
import { useConversationPages } from '../../hooks/chat/useConversations';
import { useConversationSummaries } from '../../hooks/chat/useConversationSummaries';
import EmptyState from '../ui/EmptyState';
import { FLOATING_BUTTON_CLEARANCE } from '../ui/FloatingButton';
import PagedList from '../ui/PagedList';
import SkeletonRows from '../ui/SkeletonRows';
import UpgradeBanner from '../ui/UpgradeBanner';
import ChatLockedState from './ChatLockedState';
import ConversationRow, { CONVERSATION_AVATAR_SIZE } from './ConversationRow';

const renderRow = ({ item }) => <ConversationRow summary={item} />;

export default function ConversationList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPro } = useMember();
  // The list stays mounted under an open conversation, where each message would re-render it.
  const isVisible = useIsFocused();
  const query = useConversationPages({ isVisible });
  const summaries = useConversationSummaries(query.data, { isVisible });

  const emptyState = isPro ? (
    <EmptyState
      icon="chatbubbles"
      title={t('chat.emptyTitle')}
      message={t('chat.emptyMessage')}
      action={{ label: t('chat.startChat'), onPress: () => navigation.navigate('NewChat') }}
    />
  ) : (
    <ChatLockedState />
  );

  return (
    <PagedList
      query={query}
      items={summaries}
      renderItem={renderRow}
      onEndReachedThreshold={0.5}
      header={
        <View style={styles.header}>
          {!isPro && summaries?.length > 0 && (
            <UpgradeBanner message={t('chat.readOnlyWithoutPro')} style={styles.banner} />
          )}
        </View>
      }
      skeleton={<SkeletonRows pictureSize={CONVERSATION_AVATAR_SIZE} />}
      emptyState={emptyState}
      extraEndPadding={summaries?.length > 0 ? FLOATING_BUTTON_CLEARANCE : 0}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm },
  banner: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
