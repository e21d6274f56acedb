import { callFunction } from '../firebase/callFunction';

/** Resolves once the account is closed. The server then erases it without the app. */
export function deleteAccount(functions, { deletesContent }) {
  return callFunction(functions, 'deleteAccount', { deletesContent });
}
