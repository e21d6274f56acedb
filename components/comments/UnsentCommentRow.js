import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import Icon from '../ui/Icon';
import UserText from '../ui/UserText';
import CommentByline from './CommentByline';
import CommentFrame from './CommentFrame';
import CommentMenuButton from './CommentMenuButton';
import DeliveryStatus from './DeliveryStatus';

/** A comment that is still in the outbox. Its text stays until the member deletes it. */
export default function UnsentCommentRow({ comment, isReply = false }) {
  return (
    <CommentFrame testID={`comment-${comment.id}`} isReply={isReply}>
      <CommentByline
        comment={comment}
        avatarSize={isReply ? 30 : 38}
        trailing={comment.pin && <Icon name="locate-outline" color="accent" />}
      />
      <UserText color="secondary" containerStyle={styles.body}>
        {comment.body}
      </UserText>
      <DeliveryStatus item={comment.outboxItem}>
        <CommentMenuButton comment={comment} />
      </DeliveryStatus>
    </CommentFrame>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: SPACING.xs },
});
