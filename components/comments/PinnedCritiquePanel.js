import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import { SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useThread } from '../../context/ThreadContext';
import PinMarker from '../images/PinMarker';
import BottomBar from '../ui/BottomBar';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import UserText from '../ui/UserText';
import CommentByline from './CommentByline';

const BODY_WINDOW_FRACTION = 0.2;

/**
 * Shows the critique of the selected pin along the bottom, so that the words and the point that they are
 * about are in view together. `onStep(1 | -1)` selects a neighbouring pin; omit it when there is none.
 */
export default function PinnedCritiquePanel({ comment, onStep, onShowThread, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { canComment, lang, replyToComment } = useThread();
  const maxHeight = useWindowDimensions().height * BODY_WINDOW_FRACTION;

  return (
    <BottomBar testID="pinned-critique" style={styles.panel}>
      <Row>
        <PinMarker number={comment.pin.number} />
        <CommentByline isCompact comment={comment} style={styles.fill} />
        <IconButton
          icon="close"
          color="secondary"
          label={t('common.close')}
          onPress={onClose}
          style={styles.edge}
        />
      </Row>
      <ScrollView key={comment.id} aria-live="polite" style={[styles.body, { maxHeight }]}>
        <UserText lang={lang}>{comment.body}</UserText>
      </ScrollView>
      <Row gap="xs">
        <Row gap="lg" isWrapping style={styles.fill}>
          {canComment && (
            <Button
              variant="link"
              label={t('comments.reply')}
              onPress={() => replyToComment(comment)}
              style={styles.link}
            />
          )}
          <Button variant="link" label={t('comments.showThread')} onPress={onShowThread} />
        </Row>
        {onStep && (
          <>
            <IconButton icon="chevron-back" label={t('comments.previousPin')} onPress={() => onStep(-1)} />
            <IconButton
              icon="chevron-forward"
              label={t('comments.nextPin')}
              onPress={() => onStep(1)}
              style={styles.edge}
            />
          </>
        )}
      </Row>
    </BottomBar>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { borderTopColor: colors.accent },
  link: { justifyContent: 'flex-start' },
  fill: { flex: 1 },
  edge: { marginEnd: -SPACING.sm },
  body: { flexGrow: 0, marginTop: SPACING.xs },
}));
