import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useThread } from '../../context/ThreadContext';
import PinMarker from '../images/PinMarker';
import Touchable from '../ui/Touchable';
import UserText from '../ui/UserText';
import CommentActions from './CommentActions';
import CommentByline from './CommentByline';
import CommentFrame from './CommentFrame';

function CommentRow({ comment, isReply, isHighlighted }) {
  const { t } = useTranslation();
  const { lang, showPin } = useThread();
  const pinButton = comment.pin && (
    <Touchable
      label={t('comments.showPin', { number: comment.pin.number })}
      onPress={() => showPin(comment)}
      style={styles.pin}
    >
      <PinMarker number={comment.pin.number} />
    </Touchable>
  );

  return (
    <CommentFrame
      testID={`comment-${comment.id}`}
      isReply={isReply}
      isAccented={comment.isByMentor && !isReply}
      isHighlighted={isHighlighted}
    >
      <CommentByline comment={comment} isCompact={isReply} trailing={pinButton} />
      <UserText lang={lang} containerStyle={styles.body}>
        {comment.body}
      </UserText>
      <CommentActions comment={comment} />
    </CommentFrame>
  );
}

export default memo(CommentRow);

const styles = StyleSheet.create({
  pin: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginEnd: -SPACING.sm,
  },
  body: { paddingTop: SPACING.xs },
});
