import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COMMENT_KINDS } from '../../functions/shared/comments';
import { useAuthorName } from '../../hooks/comments/useAuthorName';
import Chip from '../ui/Chip';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Text from '../ui/Text';
import UserText from '../ui/UserText';

function ParentLine({ parent, onCancel }) {
  const { t } = useTranslation();
  const name = useAuthorName(parent.authorId);

  return (
    <Row>
      <Icon name="arrow-undo-outline" size={18} color="primary" />
      <View style={styles.fill}>
        <Text variant="caption" weight="semibold" color="primary" numberOfLines={1}>
          {t('comments.replyingTo', { name })}
        </Text>
        <UserText variant="caption" color="muted" numberOfLines={1}>
          {parent.body}
        </UserText>
      </View>
      <IconButton
        icon="close"
        size={20}
        color="secondary"
        label={t('comments.cancelReply')}
        onPress={onCancel}
      />
    </Row>
  );
}

/** The composer's top line: the comment being answered, or the choice of kind. `target` is useCommentTarget's. */
export default function ComposerTarget({ target, hasVersions }) {
  const { t } = useTranslation();
  if (target.parent) return <ParentLine parent={target.parent} onCancel={target.clearTarget} />;

  return (
    <Row>
      {COMMENT_KINDS.map((kind) => (
        <Chip
          key={kind}
          role="radio"
          label={t(`comments.kinds.${kind}`)}
          isSelected={kind === target.kind}
          aria-checked={kind === target.kind}
          onPress={() => target.setKind(kind)}
        />
      ))}
      {hasVersions && (
        <Text variant="caption" color="muted" align="end" numberOfLines={1} style={styles.fill}>
          {t('comments.onVersion', { version: target.version })}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
