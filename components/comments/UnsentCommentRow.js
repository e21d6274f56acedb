import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import Icon from '../ui/Icon';
import UserText from '../ui/UserText';
import CommentByline from './CommentByline';
import CommentFrame from './CommentFrame';
import CommentMenuButton from './CommentMenuButton';
import DeliveryStatus from './DeliveryStatus';

/** A comment that is still in the outbox. `actions` go to DeliveryStatus. */
export default function UnsentCommentRow({ comment, isReply = false, actions }) {
  return (
    <CommentFrame testID={`comment-${comment.id}`} isReply={isReply}>
      <CommentByline
        comment={comment}
        isCompact={isReply}
        trailing={comment.pin && <Icon name="locate-outline" color="accent" />}
      />
      <UserText color="secondary" containerStyle={styles.body}>
        {comment.body}
      </UserText>
      <DeliveryStatus
        item={comment.outboxItem}
        actions={actions}
        trailing={<CommentMenuButton comment={comment} />}
      />
    </CommentFrame>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: SPACING.xs },
});
