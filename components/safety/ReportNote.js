import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useMemberName } from '../../hooks/safety/useMemberName';
import { isolateText } from '../../utils/bidi';
import Text from '../ui/Text';
import UserText from '../ui/UserText';

/** Who filed `report`, and their note or the terms that the filter found. */
export default function ReportNote({ report }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const reporterName = useMemberName(report.reporterId);
  const isAutomatic = report.matchedTerms.length > 0;
  const note = isAutomatic ? report.matchedTerms.map(isolateText).join(' · ') : report.note;

  return (
    <View style={styles.note}>
      <Text variant="caption" color="muted">
        {isAutomatic ? t('moderation.foundByFilter') : t('moderation.reportedBy', { name: reporterName })}
      </Text>
      {note ? (
        <UserText variant="label" weight="regular" color="secondary">
          {note}
        </UserText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  note: { paddingStart: SPACING.md, borderStartWidth: 2, borderStartColor: colors.border },
}));
