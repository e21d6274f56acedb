import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { usePlayback } from '../../context/PlaybackContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { useGetTitle } from '../../hooks/learn/useGetTitle';
import { useProgress, useFetchSavedPosition } from '../../hooks/learn/useProgress';
import { useMediumStatus } from '../../hooks/playback/useMedium';
import { usePlayerHost } from '../../hooks/playback/usePlayerHost';
import { useAction } from '../../hooks/useAction';
import { formatDuration } from '../../utils/format';
import PlayButton from '../playback/PlayButton';
import PlayerSurface from '../playback/PlayerSurface';
import RateButton from '../playback/RateButton';
import SeekBar from '../playback/SeekBar';
import BottomBar from '../ui/BottomBar';
import ErrorText from '../ui/ErrorText';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import ActionBadge from './ActionBadge';

function ListenButton({ lesson }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { audio } = usePlayback();
  const getTitle = useGetTitle();
  const fetchSavedPosition = useFetchSavedPosition();
  const savedSec = useProgress(lesson)?.positionSec;
  const lengthLabel = lesson.audioDurationSec && formatDuration(lesson.audioDurationSec);
  const caption = savedSec ? t('learn.lesson.resumeAt', { time: formatDuration(savedSec) }) : lengthLabel;

  const { runAction: playVoiceOver, isRunning: isOpening } = useAction(async () => {
    const medium = {
      kind: 'voiceOver',
      id: lesson.id,
      url: lesson.audioUrl,
      title: getTitle(lesson),
      subtitle: t('common.appName'),
      artworkUrl: lesson.coverUrl,
      durationSec: lesson.audioDurationSec,
      hostId: lesson.id,
      route: { name: 'Lesson', params: { lessonId: lesson.id } },
      progressTarget: { itemId: lesson.id, itemType: 'lesson' },
    };
    audio.playMedium(medium, await fetchSavedPosition(lesson.id));
  });

  return (
    <Touchable label={t('learn.lesson.listen')} onPress={playVoiceOver} style={styles.row}>
      <ActionBadge icon="play" isLoading={isOpening} />
      <View style={styles.fill}>
        <Text variant="label">{t('learn.lesson.listen')}</Text>
        {caption && (
          <Text variant="caption" color="secondary">
            {caption}
          </Text>
        )}
      </View>
      <Icon name="headset-outline" color="secondary" style={styles.headset} />
    </Touchable>
  );
}

function VoiceOverControls({ status }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { audio } = usePlayback();

  return (
    <View style={styles.row}>
      <PlayButton isFilled channel={audio} status={status} color="onPrimary" size={22} />
      {status === 'error' ? (
        <ErrorText style={styles.fill}>{t('playback.audioFailed')}</ErrorText>
      ) : (
        <>
          <SeekBar channel={audio} />
          <RateButton channel={audio} style={styles.rate} />
        </>
      )}
    </View>
  );
}

/** The reader's footer: Listen, and then the controls of the voice-over. */
export default function VoiceOverBar({ lesson }) {
  const styles = useStyles();
  const status = useMediumStatus(usePlayback().audio, lesson.id);
  usePlayerHost(lesson.id);

  return (
    <BottomBar style={styles.bar}>
      <PlayerSurface>
        {status === 'idle' ? <ListenButton lesson={lesson} /> : <VoiceOverControls status={status} />}
      </PlayerSurface>
    </BottomBar>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingTop: 0,
    paddingHorizontal: SPACING.sm,
    borderTopWidth: 0,
    backgroundColor: colors.transparent,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  fill: { flex: 1 },
  headset: { marginEnd: SPACING.sm },
  rate: { minWidth: 56, borderRadius: RADIUS.pill, backgroundColor: colors.input },
}));
