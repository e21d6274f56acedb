import { initializeApp } from 'firebase-admin/app';

import { createFunctions } from '../../functions/createFunctions.js';
import { fakeDependencies } from './fakeDependencies.js';
import { acknowledgeQueueMarker, countInvocations } from './queueMarker.js';

initializeApp();

export const api = countInvocations(createFunctions(fakeDependencies));
export const dev = { acknowledgeQueueMarker };
