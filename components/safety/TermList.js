import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useListedTerms } from '../../hooks/safety/useModerationQueries';
import { useTermListUpdate } from '../../hooks/safety/useTermListUpdate';
import { useOverlays } from '../../hooks/useOverlays';
import { isolateText } from '../../utils/bidi';
import Chip from '../ui/Chip';
import EmptyState from '../ui/EmptyState';
import QueryBoundary from '../ui/QueryBoundary';
import Row from '../ui/Row';
import ScrollContent from '../ui/ScrollContent';
import Text from '../ui/Text';
import TermForm from './TermForm';

function TermChips({ terms }) {
  const { t } = useTranslation();
  const { confirmAction, showError } = useOverlays();
  const updateTermList = useTermListUpdate();

  async function confirmRemoval(term) {
    const isConfirmed = await confirmAction({
      title: t('moderation.terms.removeTitle', { term }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await updateTermList({ term, isListed: false }).catch(showError);
  }

  if (terms.length === 0) {
    return (
      <EmptyState
        icon="funnel-outline"
        title={t('moderation.empty.terms.title')}
        message={t('moderation.empty.terms.message')}
      />
    );
  }
  return (
    <Row isWrapping style={styles.chips}>
      {terms.map((term) => (
        <Chip
          key={term}
          icon="close"
          label={isolateText(term)}
          aria-label={t('moderation.terms.remove', { term })}
          onPress={() => confirmRemoval(term)}
        />
      ))}
    </Row>
  );
}

/** The terms that file an automatic report. */
export default function TermList() {
  const { t } = useTranslation();
  const query = useListedTerms();

  return (
    <QueryBoundary query={query}>
      {(terms) => (
        <ScrollContent>
          <Text color="secondary">{t('moderation.terms.intro')}</Text>
          <TermForm />
          <TermChips terms={terms} />
        </ScrollContent>
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: SPACING.xs },
});
