import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useClipPlayback } from '../../hooks/learn/useClipPlayback';
import { useGetTitle } from '../../hooks/learn/useGetTitle';
import { formatDuration } from '../../utils/format';
import VideoControls from '../playback/VideoControls';
import VideoSurface from '../playback/VideoSurface';
import Icon from '../ui/Icon';
import ProTag from '../ui/ProTag';
import Row from '../ui/Row';
import Tag from '../ui/Tag';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import UserText from '../ui/UserText';
import Cover from './Cover';
import CoverButton from './CoverButton';
import LearnCard from './LearnCard';

export default function ClipCard({ clip }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const getTitle = useGetTitle();
  const { playClip, isOpening, isOpen, isLocked } = useClipPlayback(clip);
  const { source, startSec } = clip;
  const lengthSec = (clip.endSec ?? source.durationSec) - startSec;

  function openFullLesson() {
    navigation.navigate('Course', { courseId: source.courseId, itemId: source.id, startSec });
  }

  return (
    <LearnCard testID={`clip-${clip.id}`}>
      <Cover url={clip.thumbUrl ?? source.thumbUrl}>
        {isOpen ? (
          <View style={[StyleSheet.absoluteFill, styles.player]}>
            <VideoSurface />
            <VideoControls />
          </View>
        ) : (
          <>
            {lengthSec > 0 && <Tag color="onMedia" label={formatDuration(lengthSec)} style={styles.length} />}
            <CoverButton
              icon={isLocked ? 'lock-closed' : 'play'}
              label={t('learn.course.playItem', { title: getTitle(clip) })}
              isLoading={isOpening}
              onPress={playClip}
            />
          </>
        )}
      </Cover>
      <UserText variant="heading" containerStyle={styles.title}>
        {getTitle(clip)}
      </UserText>
      <Row style={styles.footer}>
        <Touchable role="link" onPress={openFullLesson} style={styles.link}>
          <Text variant="label" color="primary" style={styles.linkLabel}>
            {t('learn.clip.openFullLesson', { time: formatDuration(startSec) })}
          </Text>
          <Icon name="arrow-forward" size={16} color="primary" />
        </Touchable>
        {isLocked && <ProTag />}
      </Row>
    </LearnCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  player: { backgroundColor: colors.mediaBackground },
  length: { position: 'absolute', end: SPACING.md, bottom: SPACING.md },
  title: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  footer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
  },
  linkLabel: { flexShrink: 1 },
}));
