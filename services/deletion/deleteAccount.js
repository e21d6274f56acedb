import { callFunction } from '../firebase/callFunction';
import { sendOnlineRequest } from '../firebase/sendOnlineRequest';

/** Resolves once the account is closed. The server then erases it without the app. */
export function deleteAccount(functions, { deletesContent }) {
  return sendOnlineRequest(() => callFunction(functions, 'deleteAccount', { deletesContent }));
}
