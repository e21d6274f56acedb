import { useTranslation } from 'react-i18next';

import Text from '../ui/Text';
import FormScreen from './FormScreen';

const STEP_COUNT = 2;

export default function OnboardingStep({ position, ...props }) {
  const { t } = useTranslation();
  const progress = (
    <Text variant="label" color="accent">
      {t('common.positionOf', { position, total: STEP_COUNT })}
    </Text>
  );

  return <FormScreen trailing={progress} {...props} />;
}
