import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useReportDecision } from '../../hooks/safety/useReportDecision';
import Button from '../ui/Button';
import Row from '../ui/Row';

export default function ReportActions({ report }) {
  const { t } = useTranslation();
  const { runningAction, dismissReport, confirmRemoval, confirmSuspension } = useReportDecision(report);

  function getButtonProps(...actions) {
    const isLoading = actions.includes(runningAction);
    return {
      isCompact: true,
      isLoading,
      disabled: runningAction !== null && !isLoading,
      style: styles.button,
    };
  }

  return (
    <Row isWrapping style={styles.actions}>
      <Button
        {...getButtonProps('dismiss')}
        variant="secondary"
        label={t('moderation.actions.dismiss')}
        onPress={dismissReport}
      />
      <Button
        {...getButtonProps('remove')}
        variant="danger"
        label={t('moderation.actions.remove')}
        onPress={confirmRemoval}
      />
      {report.authorId && (
        <Button
          {...getButtonProps('suspend', 'suspendAndRemove')}
          variant="danger"
          label={t('moderation.actions.suspend')}
          onPress={confirmSuspension}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { rowGap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
