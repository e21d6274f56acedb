export { activateSubscription } from './activateSubscription.js';
