import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ComposeForm from '../../components/posts/ComposeForm';
import QueryPlaceholder from '../../components/ui/QueryPlaceholder';
import Screen from '../../components/ui/Screen';
import Skeleton from '../../components/ui/Skeleton';
import UnavailableState from '../../components/ui/UnavailableState';
import { RADIUS, SPACING } from '../../constants/theme';
import { usePost } from '../../hooks/posts/usePost';
import { useAllSpaces, useSpaces } from '../../hooks/posts/useSpaces';

const SKELETON_FIELD_HEIGHTS = [44, 50, 114, 76, 160];

function LoadingScreen({ title, query }) {
  const skeleton = (
    <View style={styles.skeleton}>
      {SKELETON_FIELD_HEIGHTS.map((height) => (
        <Skeleton key={height} height={height} radius={RADIUS.field} />
      ))}
    </View>
  );

  return (
    <Screen isModal title={title}>
      <QueryPlaceholder query={query} skeleton={skeleton} />
    </Screen>
  );
}

function EditForm({ title, spaces, postId }) {
  const { t } = useTranslation();
  const postQuery = usePost(postId);
  const post = postQuery.data;

  if (post === undefined) return <LoadingScreen title={title} query={postQuery} />;
  if (post?.status === 'visible') return <ComposeForm title={title} spaces={spaces} post={post} />;
  return (
    <Screen isModal title={title}>
      <UnavailableState icon="document-outline" title={t('comments.post.unavailableTitle')} />
    </Screen>
  );
}

export default function ComposeScreen({ route }) {
  const { spaceId, postId } = route.params ?? {};
  const { t } = useTranslation();
  const spacesQuery = useSpaces();
  const spaces = useAllSpaces().data ?? spacesQuery.data;
  const title = postId ? t('posts.menu.edit') : t('posts.compose.newTitle');

  if (!spaces) return <LoadingScreen title={title} query={spacesQuery} />;
  if (postId) return <EditForm key={postId} title={title} spaces={spaces} postId={postId} />;
  return <ComposeForm title={title} spaces={spaces} spaceId={spaceId} />;
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
