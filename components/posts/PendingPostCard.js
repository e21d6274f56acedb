import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useMember } from '../../context/AccountContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { usePendingPostMenu } from '../../hooks/posts/usePendingPostMenu';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocalMedia } from '../../hooks/useLocalMedia';
import { useOutbox, useUploadProgress } from '../../hooks/useOutbox';
import { getRefusalMessage } from '../../hooks/useOverlays';
import Button from '../ui/Button';
import Card from '../ui/Card';
import IconButton from '../ui/IconButton';
import NameText from '../ui/NameText';
import ProgressBar from '../ui/ProgressBar';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Thumbnail from '../ui/Thumbnail';
import { FEED_ROW_STYLE } from './PostCard';

function getStatusMessage(t, { type, status, reason }, isOnline) {
  if (status === 'refused') return getRefusalMessage(t, reason);
  if (status === 'failed') return t(`posts.pending.${type}.failed`);
  return isOnline ? t(`posts.pending.${type}.sending`) : t(`posts.pending.${type}.offline`);
}

function UploadProgress({ itemId, style }) {
  const { t } = useTranslation();
  return (
    <ProgressBar fraction={useUploadProgress(itemId)} label={t('posts.pending.progress')} style={style} />
  );
}

function RecoveryButton({ item, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const outbox = useOutbox();
  const { isPro } = useMember();
  const action =
    item.reason === 'proRequired' && !isPro
      ? { label: t('states.upgrade'), onPress: () => navigation.navigate('Paywall') }
      : { label: t('common.retry'), onPress: () => outbox.retryItem(item.id) };

  return <Button variant="link" style={style} {...action} />;
}

/** A post or an edit that is still in the outbox. */
export default function PendingPostCard({ item }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const showMenu = usePendingPostMenu(item);
  const [cover] = useLocalMedia(item.attachments);
  const hasStopped = item.status !== 'pending';

  return (
    <Card style={[FEED_ROW_STYLE, hasStopped && styles.stoppedCard]}>
      <Row gap="md" style={styles.content}>
        <Thumbnail url={cover?.thumbUrl} icon="document-text-outline" />
        <View style={styles.text}>
          <NameText variant="label">{item.payload.title}</NameText>
          <Text aria-live="polite" variant="caption" color={hasStopped ? 'danger' : 'muted'}>
            {getStatusMessage(t, item, isOnline)}
          </Text>
          {!hasStopped && isOnline && cover && <UploadProgress itemId={item.id} style={styles.progress} />}
          {hasStopped && <RecoveryButton item={item} style={styles.recoveryButton} />}
        </View>
        <IconButton
          icon="ellipsis-horizontal"
          size={20}
          color="muted"
          label={t('posts.pending.options')}
          onPress={showMenu}
        />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stoppedCard: { borderColor: colors.danger },
  content: { paddingStart: SPACING.md, paddingVertical: SPACING.sm },
  text: { flex: 1 },
  progress: { marginVertical: SPACING.xs },
  recoveryButton: { alignSelf: 'flex-start', justifyContent: 'flex-start', marginVertical: -SPACING.xs },
}));
