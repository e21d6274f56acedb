export { Timestamp } from 'firebase-admin/firestore';

export { fakeDependencies } from '../../dev/functions/fakeDependencies.js';
export * from './core/admin.js';
export { createClient } from './core/clients.js';
export * from './core/createId.js';
export * from './core/expectRefusal.js';
export * from './core/factories.js';
export * from './core/members.js';
export * from './core/records.js';
export * from './core/waitUntil.js';
