import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import Card from '../ui/Card';
import SectionTitle from '../ui/SectionTitle';
import Text from '../ui/Text';
import LiveNowCard from './LiveNowCard';
import PastSessionRow from './PastSessionRow';
import UpcomingSessionCard from './UpcomingSessionCard';

const COMPONENTS_BY_PHASE = { live: LiveNowCard, upcoming: UpcomingSessionCard, ended: PastSessionRow };

/** Takes the fields of a row of buildSessionRows. */
function SessionListRow({ type, section, session }) {
  const { t } = useTranslation();

  if (type === 'heading') {
    return <SectionTitle style={styles.row}>{t(`live.sections.${section}`)}</SectionTitle>;
  }
  if (type === 'noUpcoming') {
    return (
      <Card isPadded style={styles.row}>
        <Text color="secondary">{t('live.emptyMessage')}</Text>
      </Card>
    );
  }
  const SessionComponent = COMPONENTS_BY_PHASE[type];
  return <SessionComponent session={session} style={styles.row} />;
}

export default memo(SessionListRow);

const styles = StyleSheet.create({
  row: { marginHorizontal: SPACING.lg, marginTop: SPACING.md },
});
