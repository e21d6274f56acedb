import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useThread } from '../../context/ThreadContext';
import MemberLine from '../members/MemberLine';
import PostActions from '../posts/PostActions';
import Row from '../ui/Row';
import Tag from '../ui/Tag';
import Text from '../ui/Text';
import UserText from '../ui/UserText';
import NextVersionSlot from './NextVersionSlot';
import VersionNote from './VersionNote';

/** Everything between a post's images and its comments. */
export default function PostSummary({ post, postVersion, onCommentPress }) {
  const { t } = useTranslation();
  const { formatAge } = useLocale();
  const { isPostAuthor } = useThread();
  const captionParts = [formatAge(post.createdAt), post.editedAt && t('comments.edited')];

  return (
    <View style={styles.summary}>
      <UserText selectable role="heading" variant="heading" weight="bold" lang={post.lang}>
        {post.title}
      </UserText>
      <MemberLine userId={post.authorId} caption={captionParts.filter(Boolean).join(' · ')} />
      <UserText selectable color="secondary" lang={post.lang}>
        {post.body}
      </UserText>
      <PostActions post={post} onCommentPress={onCommentPress} style={styles.actions} />
      <VersionNote postVersion={postVersion} lang={post.lang} />
      {post.feedbackTopics.length > 0 && (
        <Row isWrapping style={styles.topics}>
          <Text variant="caption" color="muted">
            {t('comments.topicsLabel')}
          </Text>
          {post.feedbackTopics.map((topic) => (
            <Tag key={topic} label={t(`posts.feedbackTopics.${topic}`)} color="accent" />
          ))}
        </Row>
      )}
      {isPostAuthor && <NextVersionSlot post={post} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg },
  actions: { marginVertical: -SPACING.xs },
  topics: { rowGap: SPACING.xs },
});
