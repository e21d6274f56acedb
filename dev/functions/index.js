import { initializeApp } from 'firebase-admin/app';

import { createFunctions } from '../../functions/createFunctions.js';
import { deferRequests } from './deferRequests.js';
import { fakeDependencies } from './fakeDependencies.js';
import { acknowledgeQueueMarker, countInvocations } from './queueMarker.js';

initializeApp();
deferRequests();

export const api = countInvocations(createFunctions(fakeDependencies));
export const dev = { acknowledgeQueueMarker };
