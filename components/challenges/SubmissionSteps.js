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

function StepMarker({ isReached }) {
  if (!isReached) return <Rhombus size={MARKER_SIZE} variant="dashed" color="muted" />;

  return (
    <Rhombus size={MARKER_SIZE}>
      <Icon name="checkmark" size={14} color="onAccent" />
    </Rhombus>
  );
}

/** With large text a whole step wraps to the next line, so a label stays beside its marker. */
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
      {STATES.map((stepState, index) => {
        const hasConnector = index < STATES.length - 1;
        return (
          <Row key={stepState} gap="xs" style={hasConnector && styles.connectedStep}>
            <StepMarker isReached={index <= currentIndex} />
            <Text variant="caption" color={index === currentIndex ? 'text' : 'muted'}>
              {t(`challenges.states.${stepState}`)}
            </Text>
            {hasConnector && <View style={styles.connector} />}
          </Row>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  connectedStep: { flexGrow: 1 },
  connector: { flexGrow: 1, minWidth: SPACING.xs, height: 1, backgroundColor: colors.border },
}));
