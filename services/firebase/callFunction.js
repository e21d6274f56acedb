import { httpsCallable } from 'firebase/functions';

import { getDeployedFunctionName } from '../../functions/shared/functionGroup';
import { REQUEST_TIMEOUT_MS } from './requestTimeout';

export async function callFunction(functions, name, data) {
  const callable = httpsCallable(functions, getDeployedFunctionName(name), { timeout: REQUEST_TIMEOUT_MS });
  return (await callable(data)).data;
}
