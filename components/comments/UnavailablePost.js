import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useUnsentComments } from '../../hooks/comments/useUnsentComments';
import { useUnsentVersion } from '../../hooks/comments/useUnsentVersion';
import { isolateText } from '../../utils/bidi';
import LockedState from '../ui/LockedState';
import QueryPlaceholder from '../ui/QueryPlaceholder';
import ScrollContent from '../ui/ScrollContent';
import UnavailableState from '../ui/UnavailableState';
import PostSkeleton from './PostSkeleton';
import UnsentCommentRow from './UnsentCommentRow';
import UnsentVersionCard from './UnsentVersionCard';

const ICONS = {
  missing: 'help-outline',
  removed: 'shield-outline',
  deleted: 'trash-outline',
  hidden: 'eye-off-outline',
};

function ReasonState({ reason, postQuery }) {
  const { t } = useTranslation();

  if (reason === 'loading') return <QueryPlaceholder query={postQuery} skeleton={<PostSkeleton />} />;
  if (reason === 'locked') {
    return (
      <LockedState title={isolateText(postQuery.data.title)} message={t('comments.post.lockedMessage')} />
    );
  }
  return (
    <UnavailableState
      icon={ICONS[reason]}
      title={reason === 'removed' ? t('common.removedByModerators') : t('comments.post.unavailableTitle')}
      message={t(`comments.post.unavailable.${reason}`)}
    />
  );
}

/** Shows the `reason` of useUnavailableReason. The member's unsent items stay visible. */
export default function UnavailablePost({ postId, postQuery, reason }) {
  const unsentComments = useUnsentComments(postId);
  const unsentVersion = useUnsentVersion(postId);

  return (
    <ScrollContent contentStyle={styles.content}>
      <ReasonState reason={reason} postQuery={postQuery} />
      {unsentVersion && <UnsentVersionCard item={unsentVersion} style={styles.version} />}
      {unsentComments.map((comment) => (
        <UnsentCommentRow key={comment.id} comment={comment} />
      ))}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: 0, paddingTop: 0 },
  version: { marginHorizontal: SPACING.lg },
});
