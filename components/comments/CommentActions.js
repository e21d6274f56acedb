import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useThread } from '../../context/ThreadContext';
import { isCritiqueOfAnother } from '../../functions/shared/comments';
import Button from '../ui/Button';
import Row from '../ui/Row';
import Tag from '../ui/Tag';
import CommentMenuButton from './CommentMenuButton';
import HelpfulButton from './HelpfulButton';

export default function CommentActions({ comment }) {
  const { t } = useTranslation();
  const { canComment, isPostAuthor, replyToComment } = useThread();
  const canMarkHelpful = canComment && isPostAuthor && isCritiqueOfAnother(comment);

  return (
    <Row gap="md">
      {canComment && (
        <Button
          variant="link"
          label={t('comments.reply')}
          onPress={() => replyToComment(comment)}
          style={styles.reply}
        />
      )}
      {canMarkHelpful && <HelpfulButton comment={comment} />}
      {!canMarkHelpful && comment.isHelpful && (
        <Tag label={t('comments.helpedAuthor')} icon="checkmark-circle" color="success" style={styles.tag} />
      )}
      <CommentMenuButton comment={comment} isEditable={canComment} />
    </Row>
  );
}

const styles = StyleSheet.create({
  reply: { justifyContent: 'flex-start' },
  tag: { flexShrink: 1 },
});
