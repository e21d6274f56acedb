import ChallengeScreen from '../../pages/challenges/ChallengeScreen';
import PastChallengesScreen from '../../pages/challenges/PastChallengesScreen';
import ReviewQueueScreen from '../../pages/challenges/ReviewQueueScreen';
import SubmissionReviewScreen from '../../pages/challenges/SubmissionReviewScreen';
import SubmitChallengeScreen from '../../pages/challenges/SubmitChallengeScreen';
import { MODAL_OPTIONS } from '../screenLayout';

export default {
  routes: [
    { name: 'Challenge', component: ChallengeScreen },
    { name: 'SubmitChallenge', component: SubmitChallengeScreen, options: MODAL_OPTIONS },
    { name: 'PastChallenges', component: PastChallengesScreen },
    { name: 'ReviewQueue', component: ReviewQueueScreen },
    { name: 'SubmissionReview', component: SubmissionReviewScreen },
  ],
};
