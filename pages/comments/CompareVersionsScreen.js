import { useTranslation } from 'react-i18next';

import UnavailablePost from '../../components/comments/UnavailablePost';
import VersionComparison from '../../components/comments/VersionComparison';
import Screen from '../../components/ui/Screen';
import { useUnavailableReason } from '../../hooks/comments/useUnavailableReason';
import { usePost } from '../../hooks/posts/usePost';

export default function CompareVersionsScreen({ route }) {
  const { postId } = route.params;
  const { t } = useTranslation();
  const postQuery = usePost(postId);
  const unavailableReason = useUnavailableReason(postQuery.data);

  return (
    <Screen title={t('comments.compare.title')}>
      {unavailableReason ? (
        <UnavailablePost postId={postId} postQuery={postQuery} reason={unavailableReason} />
      ) : (
        <VersionComparison key={postId} post={postQuery.data} />
      )}
    </Screen>
  );
}
