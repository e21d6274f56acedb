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

/** Says where the outbox `item` stands, and offers a retry once it has stopped. `children` end the line. */
export default function DeliveryStatus({ item, children }) {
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
    <Row>
      <Icon name={isPending ? 'time-outline' : 'alert-circle'} size={16} color={color} />
      <Text aria-live="polite" variant="caption" color={color} style={styles.message}>
        {getMessage()}
      </Text>
      {!isPending && <Button variant="link" label={t('common.retry')} onPress={() => retryItem(item.id)} />}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1, paddingVertical: SPACING.xs },
});
