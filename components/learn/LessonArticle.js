import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../context/LocaleContext';
import { getLocaleDirection } from '../../functions/shared/text';
import { useLessonPosition } from '../../hooks/learn/useLessonPosition';
import { useOutbox } from '../../hooks/useOutbox';
import { useOverlays } from '../../hooks/useOverlays';
import { enqueueProgress } from '../../services/learn/progressOutbox';
import { getLocalizedField } from '../../utils/localizedText';
import Banner from '../ui/Banner';
import LessonBody from './LessonBody';
import LessonCompletion from './LessonCompletion';
import LessonHeading from './LessonHeading';
import NextLessonCard from './NextLessonCard';
import ReadingScroll from './ReadingScroll';

/** Makes this the lesson that the Learn tab offers to continue. */
function useRecordOpening(lessonId) {
  const outbox = useOutbox();
  const { showError } = useOverlays();

  useEffect(() => {
    enqueueProgress(outbox, { itemId: lessonId, itemType: 'lesson' }).catch(showError);
  }, [outbox, lessonId, showError]);
}

export default function LessonArticle({ lesson, fontSize }) {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const { nextLesson } = useLessonPosition(lesson.id);
  const { text: body, lang } = getLocalizedField(lesson, 'body', locale);
  useRecordOpening(lesson.id);

  return (
    <ReadingScroll>
      <LessonHeading lesson={lesson} />
      {lang !== locale && <Banner icon="language-outline" message={t('learn.lesson.otherLanguage')} />}
      {body ? (
        <LessonBody body={body} direction={getLocaleDirection(lang)} fontSize={fontSize} />
      ) : (
        <Banner icon="document-text-outline" message={t('learn.lesson.noText')} />
      )}
      <LessonCompletion lesson={lesson} />
      {nextLesson && <NextLessonCard lesson={nextLesson} />}
    </ReadingScroll>
  );
}
