import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useMember } from '../../context/AccountContext';
import { useLocale } from '../../context/LocaleContext';
import { canAccess } from '../../functions/shared/entitlement';
import { getImages } from '../../functions/shared/images';
import { useOpenPost } from '../../hooks/posts/useOpenPost';
import MemberLine from '../members/MemberLine';
import ContentResult from './ContentResult';

function PostResult({ document: post }) {
  const { t } = useTranslation();
  const { formatAge } = useLocale();
  const { isLocked, openPost } = useOpenPost(post);

  return (
    <ContentResult
      title={post.title}
      caption={`${t(`posts.kinds.${post.kind}`)} · ${formatAge(post.createdAt)}`}
      thumbUrl={getImages(post)[0]?.thumbUrl}
      icon={post.kind === 'work' ? 'image-outline' : 'help-outline'}
      isLocked={isLocked}
      onPress={openPost}
    />
  );
}

function LessonResult({ document: lesson }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getLocalizedText } = useLocale();
  const caption = [t('search.lesson'), getLocalizedText(lesson, 'moduleTitle')].filter(Boolean).join(' · ');

  return (
    <ContentResult
      title={getLocalizedText(lesson, 'title') || t('learn.untitled')}
      caption={caption}
      thumbUrl={lesson.coverUrl}
      icon="book-outline"
      isLocked={!canAccess(useMember(), lesson)}
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
    />
  );
}

function CourseResult({ document: course }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ContentResult
      title={course.title ?? t('learn.untitled')}
      caption={t('search.course')}
      thumbUrl={course.coverUrl}
      icon="play-circle-outline"
      isLocked={!canAccess(useMember(), course)}
      onPress={() => navigation.navigate('Course', { courseId: course.id })}
    />
  );
}

function MemberResult({ document: profile }) {
  return <MemberLine userId={profile.id} avatarSize={44} style={styles.member} />;
}

const COMPONENTS_BY_SCOPE = {
  posts: PostResult,
  lessons: LessonResult,
  courses: CourseResult,
  members: MemberResult,
};

export default function SearchResult({ scope, document }) {
  const Result = COMPONENTS_BY_SCOPE[scope];
  return <Result document={document} />;
}

const styles = StyleSheet.create({
  member: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
