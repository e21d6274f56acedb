import { useTranslation } from 'react-i18next';

import MissingItemScreen from '../../components/challenges/MissingItemScreen';
import SubmissionReview from '../../components/challenges/SubmissionReview';
import { useSubmission } from '../../hooks/challenges/useSubmission';
import { TRANSIENT_QUERY_OPTIONS } from '../../services/storage/persistQueries';

export default function SubmissionReviewScreen({ route }) {
  const { t } = useTranslation();
  const { submissionId, position, total } = route.params;
  const query = useSubmission(submissionId, TRANSIENT_QUERY_OPTIONS);
  const title = t('review.title', { position, total });

  if (!query.data) return <MissingItemScreen query={query} title={title} notFoundTitle={t('review.gone')} />;
  return <SubmissionReview key={submissionId} title={title} query={query} />;
}
