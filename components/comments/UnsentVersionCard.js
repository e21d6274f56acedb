import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useLocalMedia } from '../../hooks/useLocalMedia';
import { useOutbox, useUploadProgress } from '../../hooks/useOutbox';
import { useOverlays } from '../../hooks/useOverlays';
import Card from '../ui/Card';
import IconButton from '../ui/IconButton';
import ProgressBar from '../ui/ProgressBar';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Thumbnail from '../ui/Thumbnail';
import UserText from '../ui/UserText';
import DeliveryStatus from './DeliveryStatus';

/** A version whose outbox `item` is pending, failed or refused. */
export default function UnsentVersionCard({ item, style }) {
  const { t } = useTranslation();
  const { discardItem } = useOutbox();
  const { confirmAction } = useOverlays();
  const [cover] = useLocalMedia(item.attachments);
  const progress = useUploadProgress(item.id);

  async function confirmDiscard() {
    const isConfirmed = await confirmAction({
      title: t('comments.versions.discardTitle'),
      message: t('comments.versions.discardMessage'),
      confirmLabel: t('comments.versions.discardConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) discardItem(item.id);
  }

  return (
    <Card isPadded style={style}>
      <Row gap="md">
        <Thumbnail url={cover.thumbUrl} blurhash={cover.blurhash} />
        <View style={styles.text}>
          <Text variant="label">{t('comments.versions.unsentTitle')}</Text>
          {item.payload.note !== '' && (
            <UserText selectable variant="caption" color="secondary">
              {item.payload.note}
            </UserText>
          )}
        </View>
        <IconButton
          icon="trash-outline"
          size={20}
          color="muted"
          label={t('comments.versions.discard')}
          onPress={confirmDiscard}
          style={styles.discard}
        />
      </Row>
      {item.status === 'pending' && <ProgressBar fraction={progress} label={t('comments.sending')} />}
      <DeliveryStatus item={item} />
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  discard: { marginEnd: -SPACING.sm },
});
