import { useTranslation } from 'react-i18next';

import ChallengeDetails from '../../components/challenges/ChallengeDetails';
import ChallengeFooter from '../../components/challenges/ChallengeFooter';
import MissingItemScreen from '../../components/challenges/MissingItemScreen';
import Screen from '../../components/ui/Screen';
import StaleDataBanner from '../../components/ui/StaleDataBanner';
import { useChallengeEntry } from '../../hooks/challenges/useChallengeEntry';

export default function ChallengeScreen({ route }) {
  const { t } = useTranslation();
  const { challengeId } = route.params;
  const query = useChallengeEntry(challengeId);
  if (!query.data) {
    return (
      <MissingItemScreen query={query} title={t('challenges.title')} notFoundTitle={t('challenges.gone')} />
    );
  }

  const { blocker, ...entry } = query.data;
  const footer = !entry.unsentItem && (
    <ChallengeFooter challengeId={challengeId} blocker={blocker} hasSubmission={entry.submission !== null} />
  );

  return (
    <Screen title={entry.phase === 'open' ? t('challenges.thisWeek') : t('challenges.title')} footer={footer}>
      {/* Unsent work has its own banner about the connection. */}
      {!entry.unsentItem && <StaleDataBanner query={query} />}
      <ChallengeDetails key={challengeId} {...entry} isEditable={blocker === null} />
    </Screen>
  );
}
