import { useAccount, useMember } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';

/** Returns the `reader` argument of the functions in postQueries. */
export function usePostReader() {
  return { firestore: useServices().firebase.firestore, account: useAccount(), isPro: useMember().isPro };
}
