import { httpsCallable } from 'firebase/functions';

import { getDeployedFunctionName } from '../../functions/shared/functionGroup';
import { REQUEST_TIMEOUT_MS } from './requestTimeout';
import { sendOnlineRequest } from './sendOnlineRequest';

/** Calls the callable `name`. Offline it fails at once; work that should wait belongs in the outbox. */
export async function callFunction(functions, name, data) {
  const callable = httpsCallable(functions, getDeployedFunctionName(name), { timeout: REQUEST_TIMEOUT_MS });
  return (await sendOnlineRequest(() => callable(data))).data;
}
