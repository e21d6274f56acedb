export { Timestamp } from 'firebase-admin/firestore';

export { fakeDependencies } from '../../dev/functions/fakeDependencies.js';
export * from './admin.js';
export { createClient } from './clients.js';
export * from './createId.js';
export * from './expectRefusal.js';
export * from './factories.js';
export * from './members.js';
export * from './records.js';
export * from './waitUntil.js';
