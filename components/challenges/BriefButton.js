import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useOverlays } from '../../hooks/useOverlays';
import Button from '../ui/Button';
import ChallengeBrief from './ChallengeBrief';

/** Opens the brief in a sheet, so that a form can be checked against it without leaving. */
export default function BriefButton({ challenge }) {
  const { t } = useTranslation();
  const { getLocalizedText } = useLocale();
  const { showSheet } = useOverlays();

  function showBrief() {
    showSheet(() => <ChallengeBrief challenge={challenge} />, {
      title: getLocalizedText(challenge, 'title'),
    });
  }

  return (
    <Button
      variant="link"
      icon="document-text-outline"
      label={t('challenges.brief')}
      onPress={showBrief}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginEnd: SPACING.xs },
});
