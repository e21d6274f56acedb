import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useOverlayStore } from '../../context/OverlayContext';
import { useChannelState } from '../../hooks/playback/useMedium';
import { MINI_PLAYER } from '../../hooks/playback/usePlayerFrames';
import { useTimeline } from '../../hooks/playback/useTimeline';
import { useBottomBarHeight } from '../../hooks/useBottomLayout';
import { formatDuration } from '../../utils/format';
import Artwork from '../ui/Artwork';
import DirectionView from '../ui/DirectionView';
import IconButton from '../ui/IconButton';
import NameText from '../ui/NameText';
import ProgressBar from '../ui/ProgressBar';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import PlayButton from './PlayButton';
import PlayerSurface from './PlayerSurface';
import PlayerText, { PLAYER_MAX_FONT_SCALE } from './PlayerText';

function MiniPlayerTime({ channel }) {
  const { elapsedSec, lengthSec } = useTimeline(channel);
  return <PlayerText>{`${formatDuration(elapsedSec)} / ${formatDuration(lengthSec)}`}</PlayerText>;
}

function MiniPlayerProgress({ channel }) {
  const { fraction } = useTimeline(channel);
  return (
    <DirectionView aria-hidden direction="ltr" style={styles.progress}>
      <ProgressBar fraction={fraction} style={styles.progressBar} />
    </DirectionView>
  );
}

/** Tells lists and floating buttons how much height to reserve while the mini player is mounted. */
function useReservedHeight() {
  const overlayStore = useOverlayStore();
  useEffect(() => {
    overlayStore.setState({ miniPlayerHeight: MINI_PLAYER.height + MINI_PLAYER.margin });
    return () => overlayStore.setState({ miniPlayerHeight: 0 });
  }, [overlayStore]);
}

/** Floats above the tab bar or the screen's footer. For a video, FloatingVideo overlays its artwork. */
export default function MiniPlayer({ channel, medium }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useChannelState(channel, (state) => state.status);
  const bottom = useBottomBarHeight() + MINI_PLAYER.margin;
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: PLAYER_MAX_FONT_SCALE };
  useReservedHeight();

  return (
    <PlayerSurface testID="mini-player" style={[styles.player, { bottom }]}>
      <Row gap="xs">
        <Touchable
          label={t('playback.expand', { title: medium.title })}
          onPress={() => navigation.navigate(medium.route.name, medium.route.params)}
          style={styles.summary}
        >
          <Artwork url={medium.artworkUrl} style={styles.picture} />
          <View style={styles.labels}>
            <NameText variant="label" {...textProps}>
              {medium.title}
            </NameText>
            {status === 'error' ? (
              <Text role="alert" variant="caption" color="danger" {...textProps}>
                {t('playback.failed')}
              </Text>
            ) : (
              <MiniPlayerTime channel={channel} />
            )}
          </View>
        </Touchable>
        <View style={styles.buttons}>
          <PlayButton channel={channel} status={status} />
          <IconButton
            icon="close"
            color="secondary"
            label={t('playback.close')}
            onPress={channel.stopPlayback}
          />
        </View>
      </Row>
      <MiniPlayerProgress channel={channel} />
    </PlayerSurface>
  );
}

const BORDER_WIDTH = 1;

const styles = StyleSheet.create({
  player: {
    position: 'absolute',
    start: MINI_PLAYER.margin,
    end: MINI_PLAYER.margin,
    height: MINI_PLAYER.height,
    padding: MINI_PLAYER.padding - BORDER_WIDTH,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    height: MINI_PLAYER.pictureHeight,
  },
  picture: {
    width: MINI_PLAYER.pictureWidth,
    height: MINI_PLAYER.pictureHeight,
    borderRadius: RADIUS.thumbnail,
  },
  labels: { flex: 1, alignItems: 'flex-start' },
  buttons: { flexDirection: 'row' },
  progress: { position: 'absolute', start: SPACING.lg, end: SPACING.lg, bottom: 2 },
  progressBar: { height: 3 },
});
