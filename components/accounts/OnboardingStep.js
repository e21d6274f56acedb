import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import BottomBar from '../ui/BottomBar';
import Button from '../ui/Button';
import Rhombus from '../ui/Rhombus';
import Row from '../ui/Row';
import Text from '../ui/Text';
import FormScreen from './FormScreen';

const STEP_COUNT = 2;

/** `position` counts from 1. `action` holds the props of the Button that stays above the keyboard. */
export default function OnboardingStep({ position, action, ...props }) {
  const { t } = useTranslation();
  const progress = (
    <Row gap="xs">
      <Text variant="label" color="secondary" style={styles.position}>
        {t('common.positionOf', { position, total: STEP_COUNT })}
      </Text>
      {Array.from({ length: STEP_COUNT }, (_, index) => (
        <Rhombus key={index} size={14} variant={index < position ? 'filled' : 'outline'} />
      ))}
    </Row>
  );
  const footer = (
    <BottomBar style={styles.footer}>
      <Button {...action} />
    </BottomBar>
  );

  return <FormScreen trailing={progress} footer={footer} {...props} />;
}

const styles = StyleSheet.create({
  position: { marginEnd: SPACING.xs },
  footer: { paddingHorizontal: SPACING.xl },
});
