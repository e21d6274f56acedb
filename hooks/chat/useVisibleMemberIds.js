import { useHiddenFilter } from '../safety/useHiddenFilter';

export function useVisibleMemberIds(conversation) {
  const isHidden = useHiddenFilter();
  return conversation.memberIds.filter((memberId) => !isHidden({ authorId: memberId }));
}
