import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { usePlayback } from '../../context/PlaybackContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { useGetTitle } from '../../hooks/learn/useGetTitle';
import { useOpenCourseItem } from '../../hooks/learn/useOpenCourseItem';
import PlayButton from '../playback/PlayButton';
import { PLAYER_MAX_FONT_SCALE } from '../playback/PlayerText';
import Row from '../ui/Row';
import Text from '../ui/Text';
import TouchableRow from '../ui/TouchableRow';
import ActionBadge from './ActionBadge';
import TitleText from './TitleText';

const MAX_WIDTH = 420;

/** Overlays a video that has ended, with a control that opens `item` and one that replays the video. */
export default function NextItemOffer({ course, item }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { video } = usePlayback();
  const getTitle = useGetTitle();
  const { runAction: openItem, isRunning: isOpening } = useOpenCourseItem(course);
  const textProps = { numberOfLines: 2, maxFontSizeMultiplier: PLAYER_MAX_FONT_SCALE };

  return (
    <Row style={styles.offer}>
      <PlayButton channel={video} status="ended" color="onMedia" />
      <TouchableRow
        label={`${t('learn.course.nextItem')}, ${getTitle(item)}`}
        aria-busy={isOpening}
        onPress={() => openItem(item.id)}
        style={styles.card}
      >
        <View style={styles.labels}>
          <Text variant="caption" color="accent" {...textProps}>
            {t('learn.course.nextItem')}
          </Text>
          <TitleText document={item} variant="label" {...textProps} />
        </View>
        <ActionBadge icon={item.type === 'deck' ? 'albums' : 'play'} isLoading={isOpening} />
      </TouchableRow>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  offer: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_WIDTH,
    paddingStart: SPACING.xs,
    paddingEnd: SPACING.lg,
  },
  card: {
    flex: 1,
    minHeight: 68,
    paddingVertical: SPACING.xs,
    paddingEnd: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  labels: { flex: 1 },
}));
