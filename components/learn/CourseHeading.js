import { useTranslation } from 'react-i18next';

import { SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { getLocaleDirection } from '../../functions/shared/text';
import { useGetTitle } from '../../hooks/learn/useGetTitle';
import { isolateText } from '../../utils/bidi';
import DirectionView from '../ui/DirectionView';
import Text from '../ui/Text';
import UserText from '../ui/UserText';

/** The title of `course`, or of its selected `item`. The block aligns by the language of the course. */
export default function CourseHeading({ course, item }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { locale } = useLocale();
  const getTitle = useGetTitle();
  const details = [
    item && course.title && isolateText(getTitle(course)),
    course.items.length > 0 && t('learn.course.parts', { count: course.items.length }),
  ].filter(Boolean);

  return (
    <DirectionView direction={getLocaleDirection(course.lang ?? locale)} style={styles.heading}>
      <UserText lang={course.lang} role="heading" variant="title">
        {getTitle(item ?? course)}
      </UserText>
      {details.length > 0 && (
        <Text color="secondary" style={styles.details}>
          {details.join(' · ')}
        </Text>
      )}
      {course.description && (
        <UserText
          lang={course.lang}
          variant="label"
          weight="regular"
          color="muted"
          containerStyle={styles.description}
        >
          {course.description}
        </UserText>
      )}
    </DirectionView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: {
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  details: { alignSelf: 'flex-start' },
  description: { marginTop: SPACING.xs },
}));
