import { useTranslation } from 'react-i18next';

import MissingItemScreen from '../../components/challenges/MissingItemScreen';
import SubmissionForm from '../../components/challenges/SubmissionForm';
import { useChallengeEntry } from '../../hooks/challenges/useChallengeEntry';

export default function SubmitChallengeScreen({ route }) {
  const { t } = useTranslation();
  const query = useChallengeEntry(route.params.challengeId);
  if (!query.data) {
    return (
      <MissingItemScreen
        isModal
        query={query}
        title={t('challenges.yourSubmission')}
        notFoundTitle={t('challenges.gone')}
      />
    );
  }

  const { challenge, submission, blocker } = query.data;
  return (
    <SubmissionForm key={challenge.id} challenge={challenge} submission={submission} blocker={blocker} />
  );
}
