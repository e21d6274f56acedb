import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useGetTitle } from '../../hooks/learn/useGetTitle';
import { isolateText } from '../../utils/bidi';
import Text from '../ui/Text';
import UserText from '../ui/UserText';
import TitleText from './TitleText';

/** Names the course, or `item` with the course under it once the member has chosen one. */
export default function CourseHeading({ course, item }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getTitle = useGetTitle();
  const details = [
    item && course.title && isolateText(getTitle(course)),
    t('learn.course.parts', { count: course.items.length }),
  ].filter(Boolean);

  return (
    <View style={styles.heading}>
      <TitleText document={item ?? course} role="heading" variant="title" />
      <Text color="secondary">{details.join(' · ')}</Text>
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
    </View>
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
  description: { marginTop: SPACING.xs },
}));
