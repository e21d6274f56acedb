import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { abridgeReportGroup } from '../../utils/safety/groupReports';
import MemberLine from '../members/MemberLine';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Row from '../ui/Row';
import Tag from '../ui/Tag';
import Text from '../ui/Text';
import ReportActions from './ReportActions';
import ReportNote from './ReportNote';
import ReportOutcome from './ReportOutcome';
import ReportPreview from './ReportPreview';

/** Every report on one target. `group` is an entry of groupReports. */
export default function ReportCard({ group }) {
  const { t } = useTranslation();
  const { formatAge } = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  const [firstReport] = group.reports;
  const abridgedGroup = abridgeReportGroup(group);
  const { reports, previews } = isExpanded ? group : abridgedGroup;
  const isOpen = firstReport.state === 'open';

  const summary = [
    t(`moderation.targetTypes.${firstReport.targetType}`),
    t('moderation.reportCount', { count: group.reports.length }),
    formatAge(firstReport.createdAt),
  ].join(' · ');
  const authorLine = <MemberLine userId={firstReport.authorId} avatarSize={28} hasTag={false} />;
  const editedLine = (
    <Text variant="caption" color="accent" style={styles.editedLine}>
      {t('moderation.editedVersion')}
    </Text>
  );

  return (
    <Card isPadded style={styles.card}>
      <Row isWrapping style={styles.summary}>
        {group.reasons.map((reason) => (
          <Tag key={reason} label={t(`safety.reasons.${reason}`)} color={isOpen ? 'danger' : 'secondary'} />
        ))}
        <Text variant="caption" color="muted">
          {summary}
        </Text>
      </Row>
      {previews.map((preview, index) => (
        <ReportPreview key={index} preview={preview} header={index === 0 ? authorLine : editedLine} />
      ))}
      {reports.map((report) => (
        <ReportNote key={report.id} report={report} />
      ))}
      {abridgedGroup.isAbridged && !isExpanded && (
        <Button variant="link" label={t('moderation.showAll')} onPress={() => setIsExpanded(true)} />
      )}
      {isOpen ? <ReportActions report={firstReport} /> : <ReportOutcome report={firstReport} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, marginHorizontal: SPACING.lg, marginTop: SPACING.md },
  summary: { rowGap: SPACING.xs },
  editedLine: { paddingVertical: SPACING.sm },
});
