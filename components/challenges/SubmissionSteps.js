import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import Icon from '../ui/Icon';
import Rhombus from '../ui/Rhombus';
import Row from '../ui/Row';
import Text from '../ui/Text';

const STATES = ['submitted', 'in_review', 'reviewed'];
const MARKER_SIZE = 26;

export default function SubmissionSteps({ state }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentIndex = STATES.indexOf(state);

  return (
    <Row
      accessible
      aria-label={t('challenges.status', { state: t(`challenges.states.${state}`) })}
      gap="xs"
      isWrapping
    >
      {STATES.map((stepState, index) => (
        <Fragment key={stepState}>
          {index > 0 && <View style={styles.connector} />}
          {index <= currentIndex ? (
            <Rhombus size={MARKER_SIZE}>
              <Icon name="checkmark" size={14} color="onAccent" />
            </Rhombus>
          ) : (
            <Rhombus size={MARKER_SIZE} variant="dashed" color="muted" />
          )}
          <Text variant="caption" color={index === currentIndex ? 'text' : 'muted'} style={styles.label}>
            {t(`challenges.states.${stepState}`)}
          </Text>
        </Fragment>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  connector: { flexGrow: 1, minWidth: SPACING.xs, height: 1, backgroundColor: colors.border },
  label: { flexShrink: 1 },
}));
