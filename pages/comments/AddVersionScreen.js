import { useTranslation } from 'react-i18next';

import UnavailablePost from '../../components/comments/UnavailablePost';
import VersionForm from '../../components/comments/VersionForm';
import Screen from '../../components/ui/Screen';
import { useUnavailableReason } from '../../hooks/comments/useUnavailableReason';
import { usePost } from '../../hooks/posts/usePost';

export default function AddVersionScreen({ route }) {
  const { postId } = route.params;
  const { t } = useTranslation();
  const postQuery = usePost(postId);
  const unavailableReason = useUnavailableReason(postQuery.data);

  if (!unavailableReason) return <VersionForm key={postId} post={postQuery.data} />;
  return (
    <Screen isModal title={t('comments.versions.formTitle')}>
      <UnavailablePost postId={postId} postQuery={postQuery} reason={unavailableReason} />
    </Screen>
  );
}
