import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useUnsentSubmissionActions } from '../../hooks/challenges/useUnsentSubmissionActions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocalMedia } from '../../hooks/useLocalMedia';
import { useUploadProgress } from '../../hooks/useOutbox';
import { getRefusalMessage } from '../../hooks/useOverlays';
import PinnedGallery from '../images/PinnedGallery';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ProgressBar from '../ui/ProgressBar';
import Row from '../ui/Row';
import Text from '../ui/Text';
import UserText from '../ui/UserText';

function UploadProgress({ itemId }) {
  const { t } = useTranslation();

  return (
    <Card isPadded>
      <Text variant="label">{t('challenges.sending')}</Text>
      <ProgressBar fraction={useUploadProgress(itemId)} label={t('challenges.sending')} />
    </Card>
  );
}

/** The work in the outbox `item`. It stays here, whatever the server answers, until the member discards it. */
export default function UnsentSubmission({ item, isEditable }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const images = useLocalMedia(item.attachments);
  const { retryItem, editItem, discardItem } = useUnsentSubmissionActions(item);
  const isPending = item.status === 'pending';
  const isSending = isPending && isOnline;

  return (
    <>
      {isSending && <UploadProgress itemId={item.id} />}
      {isPending && !isOnline && (
        <Banner icon="time-outline" message={t('challenges.waitingForConnection')} />
      )}
      {!isPending && (
        <Banner
          icon="alert-circle"
          color="danger"
          message={`${getRefusalMessage(t, item.reason)} ${t('challenges.workKept')}`}
          action={isEditable ? { label: t('common.retry'), onPress: retryItem } : undefined}
        />
      )}
      <PinnedGallery images={images} horizontalMargin={SPACING.lg} />
      {item.payload.note ? (
        <UserText selectable color="secondary">
          {item.payload.note}
        </UserText>
      ) : null}
      {!isSending && (
        <Row>
          {isEditable && (
            <Button
              isCompact
              variant="secondary"
              label={t('common.edit')}
              onPress={editItem}
              style={styles.action}
            />
          )}
          <Button
            isCompact
            variant="danger"
            label={t('challenges.discard')}
            onPress={discardItem}
            style={styles.action}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
});
