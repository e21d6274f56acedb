import { StackActions, useNavigation } from '@react-navigation/native';

import { useAccount, useMember } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { findCachedConversation, openDirectConversation } from '../../services/chat/conversations';
import { useAction } from '../useAction';

/** Returns an action whose `runAction(userId)` opens the direct conversation with that member. */
export function useOpenDirectChat({ replacesScreen = false } = {}) {
  const navigation = useNavigation();
  const { functions } = useServices().firebase;
  const { queryClient } = useAccount();
  const { isPro } = useMember();

  return useAction(async (userId) => {
    // A cached conversation opens offline, and without Pro.
    const cachedConversation = findCachedConversation(
      queryClient,
      ({ type, memberIds }) => type === 'direct' && memberIds.includes(userId),
    );
    if (!cachedConversation && !isPro) return navigation.navigate('Paywall');

    const conversationId = cachedConversation?.id ?? (await openDirectConversation(functions, userId));
    // The member may have left the screen while the call ran.
    if (!navigation.isFocused()) return undefined;
    const openScreen = replacesScreen ? StackActions.replace : StackActions.push;
    return navigation.dispatch(openScreen('Conversation', { conversationId }));
  });
}
