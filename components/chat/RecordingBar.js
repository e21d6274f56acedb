import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { VOICE_NOTE_MAX_SECONDS } from '../../functions/shared/limits';
import { SECOND_MS } from '../../functions/shared/time';
import { CANCEL_DISTANCE } from '../../hooks/chat/useRecordGesture';
import { formatDuration } from '../../utils/format';
import DirectionView from '../ui/DirectionView';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';
import Rhombus from '../ui/Rhombus';
import Text from '../ui/Text';
import Waveform from './Waveform';

const LIVE_BAR_COUNT_BY_MODE = { holding: 24, handsFree: 40 };
/** The timer turns red for this long before the limit. */
const WARNING_SECONDS = 10;

function LiveMeter({ store, barCount }) {
  const styles = useStyles();
  const { durationMs, levels } = useStore(store);
  const durationSec = durationMs / SECOND_MS;
  const isNearLimit = durationSec >= VOICE_NOTE_MAX_SECONDS - WARNING_SECONDS;

  return (
    <>
      <Text role="timer" variant="label" color={isNearLimit ? 'danger' : 'text'} style={styles.timer}>
        {formatDuration(durationSec)}
      </Text>
      <DirectionView direction="ltr" style={styles.waveform}>
        <Waveform levels={[...Array(barCount).fill(0), ...levels].slice(-barCount)} color="accent" />
      </DirectionView>
    </>
  );
}

function SlideHint({ slideDistance }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const slideSign = useLocale().direction === 'rtl' ? 1 : -1;
  const slideStyle = useAnimatedStyle(() => ({
    opacity: 1 - slideDistance.get() / CANCEL_DISTANCE,
    transform: [{ translateX: (slideSign * slideDistance.get()) / 2 }],
  }));

  return (
    <Animated.View style={[styles.hint, slideStyle]}>
      <Icon name="chevron-back" size={14} color="secondary" />
      <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.3}>
        {t('chat.slideToCancel')}
      </Text>
    </Animated.View>
  );
}

/** Covers the composer's input while a voice note records. */
export default function RecordingBar({ recording, gesture: { mode, slideDistance } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  // The screen's idle timeout would background the app, which interrupts the recording. Deactivation
  // rejects when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <View style={styles.bar}>
      {mode === 'handsFree' ? (
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t('chat.discardRecording')}
          onPress={recording.cancelRecording}
        />
      ) : (
        <Rhombus size={12} color="danger" style={styles.dot} />
      )}
      <LiveMeter store={recording.store} barCount={LIVE_BAR_COUNT_BY_MODE[mode]} />
      {mode === 'holding' && <SlideHint slideDistance={slideDistance} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    end: TOUCH_TARGET_SIZE + SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingEnd: SPACING.sm,
    backgroundColor: colors.card,
  },
  dot: { marginStart: SPACING.sm },
  timer: { fontVariant: ['tabular-nums'] },
  waveform: { flex: 1, overflow: 'hidden' },
  hint: { flexDirection: 'row', alignItems: 'center', gap: 2 },
}));
