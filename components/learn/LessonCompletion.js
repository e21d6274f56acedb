import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMember } from '../../context/AccountContext';
import { useProgress } from '../../hooks/learn/useProgress';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOutbox, useOutboxItems } from '../../hooks/useOutbox';
import { playSuccessHaptic } from '../../services/device/haptics';
import { enqueueLessonCompletion, isProgressItem } from '../../services/learn/progressOutbox';
import { canComplete } from '../../utils/learn/progress';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Rhombus from '../ui/Rhombus';
import Row from '../ui/Row';
import Text from '../ui/Text';

function CompletedNotice({ lesson }) {
  const { t } = useTranslation();
  const { isPro } = useMember();
  const isOnline = useIsOnline();
  const [unsentCompletion] = useOutboxItems(
    (item) => item.type === 'completeLesson' && isProgressItem(item, lesson.id),
  );
  const xpNote = isPro ? null : t('learn.lesson.xpNeedsPro');
  const note = unsentCompletion && !isOnline ? t('learn.lesson.doneOffline') : xpNote;

  return (
    <Card isPadded aria-live="polite">
      <Row gap="md">
        <Rhombus size={36}>
          <Icon name="checkmark" size={18} color="onAccent" />
        </Rhombus>
        <View style={styles.labels}>
          <Text weight="semibold">{t('learn.lesson.done')}</Text>
          {note && (
            <Text variant="caption" color="muted">
              {note}
            </Text>
          )}
        </View>
      </Row>
    </Card>
  );
}

/** The button that marks `lesson` as done, or the notice that it is. */
export default function LessonCompletion({ lesson }) {
  const { t } = useTranslation();
  const { isPro } = useMember();
  const outbox = useOutbox();
  const progress = useProgress(lesson);
  const earnsXp = isPro && lesson.xp > 0;
  const { runAction: completeLesson } = useAction(async () => {
    await enqueueLessonCompletion(outbox, { lessonId: lesson.id, isPro });
    playSuccessHaptic();
  });

  if (!canComplete(progress, earnsXp)) return <CompletedNotice lesson={lesson} />;

  const xp = t('learn.xp', { count: lesson.xp });
  const xpLabel = progress?.completed
    ? t('learn.lesson.claimXp', { xp })
    : t('learn.lesson.markDoneWithXp', { xp });
  return (
    <Button
      icon="checkmark"
      label={earnsXp ? xpLabel : t('learn.lesson.markDone')}
      onPress={completeLesson}
    />
  );
}

const styles = StyleSheet.create({
  labels: { flex: 1 },
});
