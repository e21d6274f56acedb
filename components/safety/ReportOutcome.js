import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../context/LocaleContext';
import { useMemberName } from '../../hooks/safety/useMemberName';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** The decision that settled `report`, and who made it. */
export default function ReportOutcome({ report }) {
  const { t } = useTranslation();
  const { formatAge } = useLocale();
  const moderatorName = useMemberName(report.handledBy);
  const isDismissed = report.state === 'dismissed';

  return (
    <Row gap="md">
      <Icon
        name={isDismissed ? 'close-circle-outline' : 'shield-checkmark-outline'}
        color={isDismissed ? 'muted' : 'success'}
      />
      <View style={styles.text}>
        <Text variant="label">{t(`moderation.outcomes.${report.action}`)}</Text>
        <Text variant="caption" color="muted">
          {t('moderation.handledBy', { name: moderatorName, age: formatAge(report.handledAt) })}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
