import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useMember } from '../../context/AccountContext';
import { GROUP_MEMBER_MAX_COUNT } from '../../functions/shared/limits';
import { useConversationActions } from '../../hooks/chat/useConversationActions';
import { useVisibleMemberIds } from '../../hooks/chat/useVisibleMemberIds';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';
import ProTag from '../ui/ProTag';
import ScrollContent from '../ui/ScrollContent';
import SectionTitle from '../ui/SectionTitle';
import Text from '../ui/Text';
import UserText from '../ui/UserText';
import GroupAvatar from './GroupAvatar';
import GroupMemberRow from './GroupMemberRow';

export const GROUP_PICTURE_SIZE = 84;

export default function GroupDetails({ conversation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPro } = useMember();
  const { muteAction, leaveAction } = useConversationActions(conversation.id);
  const memberIds = useVisibleMemberIds(conversation);
  const isFull = conversation.memberIds.length >= GROUP_MEMBER_MAX_COUNT;

  function openAddMembers() {
    if (isPro) navigation.navigate('AddMembers', { conversationId: conversation.id });
    else navigation.navigate('Paywall');
  }

  return (
    <ScrollContent>
      <View style={styles.identity}>
        <GroupAvatar conversationId={conversation.id} size={GROUP_PICTURE_SIZE} />
        <UserText role="heading" variant="title" align="center" containerStyle={styles.title}>
          {conversation.title}
        </UserText>
        <Text color="secondary">{t('chat.memberCount', { count: memberIds.length })}</Text>
      </View>
      <Card>
        <ListRow
          icon="person-add-outline"
          label={t(isFull ? 'chat.groupIsFull' : 'chat.addMembers')}
          description={t('chat.sizeLimit', { count: GROUP_MEMBER_MAX_COUNT })}
          trailing={isPro ? undefined : <ProTag />}
          onPress={isFull ? undefined : openAddMembers}
        />
        <ListRow {...muteAction} trailing={null} />
        <ListRow {...leaveAction} trailing={null} />
      </Card>
      <SectionTitle>{t('chat.members')}</SectionTitle>
      <Card style={styles.members}>
        {memberIds.map((userId) => (
          <GroupMemberRow key={userId} userId={userId} />
        ))}
      </Card>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingBottom: SPACING.sm },
  title: { paddingTop: SPACING.sm },
  members: { paddingVertical: SPACING.sm },
});
