import { useTranslation } from 'react-i18next';

import LessonArticle from '../../components/learn/LessonArticle';
import LockedLesson from '../../components/learn/LockedLesson';
import MissingContent from '../../components/learn/MissingContent';
import { LessonSkeleton } from '../../components/learn/ScreenSkeletons';
import VoiceOverBar from '../../components/learn/VoiceOverBar';
import IconButton from '../../components/ui/IconButton';
import QueryBoundary from '../../components/ui/QueryBoundary';
import Screen from '../../components/ui/Screen';
import { useLesson } from '../../hooks/learn/useCatalogue';
import { useGetTitle } from '../../hooks/learn/useGetTitle';
import { useTextSize } from '../../hooks/learn/useTextSize';
import { useShareLink } from '../../hooks/useShareLink';

export default function LessonScreen({ route }) {
  const { t } = useTranslation();
  const getTitle = useGetTitle();
  const shareLink = useShareLink();
  const { fontSize, showTextSizes } = useTextSize();
  const lessonQuery = useLesson(route.params.lessonId);
  const lesson = lessonQuery.data;

  const actions = lesson && (
    <>
      <IconButton
        icon="share-outline"
        label={t('common.share')}
        onPress={() => shareLink({ type: 'lesson', id: lesson.id, title: getTitle(lesson) })}
      />
      {!lesson.isLocked && (
        <IconButton icon="text-outline" label={t('learn.lesson.textSize')} onPress={showTextSizes} />
      )}
    </>
  );

  function renderLesson() {
    if (!lesson) return <MissingContent title={t('learn.lesson.missingTitle')} />;
    if (lesson.isLocked) return <LockedLesson lesson={lesson} />;
    return <LessonArticle key={lesson.id} lesson={lesson} fontSize={fontSize} />;
  }

  return (
    <Screen actions={actions} footer={lesson?.audioUrl && <VoiceOverBar lesson={lesson} />}>
      <QueryBoundary query={lessonQuery} skeleton={<LessonSkeleton />}>
        {renderLesson}
      </QueryBoundary>
    </Screen>
  );
}
