import { callFunction } from '../firebase/callFunction';
import { sendOnlineRequest } from '../firebase/sendOnlineRequest';

/** Calls `name` without the outbox. Offline it rejects at once with the reason `network`. */
export function callOnlineFunction(functions, name, data) {
  return sendOnlineRequest(() => callFunction(functions, name, data));
}
