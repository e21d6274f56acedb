import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COMMENT_KINDS } from '../../functions/shared/comments';
import { useMemberName } from '../../hooks/safety/useMemberName';
import PinMarker from '../images/PinMarker';
import Chip from '../ui/Chip';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Text from '../ui/Text';
import UserText from '../ui/UserText';

function TargetLine({ icon, color, title, detail, cancelLabel, onCancel }) {
  return (
    <Row>
      {icon}
      <View aria-live="polite" style={styles.fill}>
        <Text variant="caption" weight="semibold" color={color} numberOfLines={1}>
          {title}
        </Text>
        <UserText variant="caption" color="muted" numberOfLines={1}>
          {detail}
        </UserText>
      </View>
      <IconButton icon="close" size={20} color="secondary" label={cancelLabel} onPress={onCancel} />
    </Row>
  );
}

function ParentLine({ target: { parent, clearTarget } }) {
  const { t } = useTranslation();
  const name = useMemberName(parent.authorId);

  return (
    <TargetLine
      icon={<Icon name="arrow-undo-outline" size={18} color="primary" />}
      color="primary"
      title={t('comments.replyingTo', { name })}
      detail={parent.body}
      cancelLabel={t('comments.cancelReply')}
      onCancel={clearTarget}
    />
  );
}

function PinLine({ target: { pin, version, isPlacingPin, clearTarget } }) {
  const { t } = useTranslation();
  const step = pin ? 'placed' : 'requested';

  return (
    <TargetLine
      icon={<PinMarker />}
      color="accent"
      title={t(`comments.pinSteps.${step}.title`)}
      detail={isPlacingPin ? t(`comments.pinSteps.${step}.detail`) : t('comments.onVersion', { version })}
      cancelLabel={t('comments.removePin')}
      onCancel={clearTarget}
    />
  );
}

/** The composer's top line for the `target` of useCommentTarget: its parent, its pin, or the choice of kind. */
export default function ComposerTarget({ target, hasVersions }) {
  const { t } = useTranslation();
  if (target.parent) return <ParentLine target={target} />;
  if (target.hasPinMode) return <PinLine target={target} />;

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
        <Text variant="caption" color="muted" align="end" numberOfLines={2} style={styles.fill}>
          {t('comments.onVersion', { version: target.version })}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
