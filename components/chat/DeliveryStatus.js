import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOutbox, useUploadProgress } from '../../hooks/useOutbox';
import { getRefusalMessage } from '../../hooks/useOverlays';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

function StatusLine({ icon, color, children }) {
  return (
    <Row gap="xs" aria-live="polite" style={styles.line}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="caption" color={color} style={styles.text}>
        {children}
      </Text>
    </Row>
  );
}

/** Shows the status of an unsent `message`: sending, waiting for a connection, failed or refused. */
export default function DeliveryStatus({ message }) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const isOnline = useIsOnline();
  const uploadedFraction = useUploadProgress(message.id);

  if (message.status === 'failed') {
    return (
      <Touchable style={styles.retry} onPress={() => outbox.retryItem(message.id)}>
        <StatusLine icon="alert-circle" color="danger">
          {t('chat.failed')}
        </StatusLine>
      </Touchable>
    );
  }
  if (message.status === 'refused') {
    return (
      <StatusLine icon="alert-circle" color="danger">
        {`${t('chat.refused')} ${getRefusalMessage(t, message.reason)}`}
      </StatusLine>
    );
  }

  const onlineText =
    uploadedFraction < 1
      ? t('chat.uploading', { percent: Math.round(uploadedFraction * 100) })
      : t('chat.sending');
  return (
    <StatusLine icon="time-outline" color="muted">
      {isOnline ? onlineText : t('chat.waitingForConnection')}
    </StatusLine>
  );
}

const styles = StyleSheet.create({
  retry: { minHeight: TOUCH_TARGET_SIZE },
  line: { paddingTop: SPACING.xs },
  text: { flexShrink: 1 },
});
