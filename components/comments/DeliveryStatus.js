import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOutbox } from '../../hooks/useOutbox';
import { getRefusalMessage } from '../../hooks/useOverlays';
import Button from '../ui/Button';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';

/**
 * Shows the status of the outbox `item`, followed by `trailing`. A failed or refused item has a Retry
 * button, unless `actions` replace it on a line of their own.
 */
export default function DeliveryStatus({ item, actions, trailing }) {
  const { t } = useTranslation();
  const { retryItem } = useOutbox();
  const isOnline = useIsOnline();
  const isPending = item.status === 'pending';
  const color = isPending ? 'muted' : 'danger';

  function getMessage() {
    if (isPending) return isOnline ? t('comments.sending') : t('comments.waiting');
    return item.status === 'refused' ? getRefusalMessage(t, item.reason) : t('comments.notSent');
  }

  return (
    <>
      <Row>
        <Icon name={isPending ? 'time-outline' : 'alert-circle'} size={16} color={color} />
        <Text aria-live="polite" variant="caption" color={color} style={styles.message}>
          {getMessage()}
        </Text>
        {!isPending && !actions && (
          <Button variant="link" label={t('common.retry')} onPress={() => retryItem(item.id)} />
        )}
        {trailing}
      </Row>
      {actions && (
        <Row gap="xl" isWrapping>
          {actions}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1, paddingVertical: SPACING.xs },
});
