import accounts from './accounts';
import achievements from './achievements';
import alerts from './alerts';
import billing from './billing';
import challenges from './challenges';
import chat from './chat';
import comments from './comments';
import deletion from './deletion';
import learn from './learn';
import live from './live';
import posts from './posts';
import profile from './profile';
import safety from './safety';
import search from './search';
import settings from './settings';

/**
 * What each feature adds to the app. Every field is optional.
 *
 * - `routes`: `{ name, component, options?, statuses? }`. `statuses` lists the session statuses in which
 *   the route exists (default: active). The first route of a status is its initial screen.
 * - `tab`: `{ name, component, Badge? }`.
 * - `Provider`: wraps an active member's screens.
 * - `Overlay`: renders above an active member's screens; it may also render nothing and only run effects.
 */
const FEATURES = [
  safety,
  accounts,
  posts,
  comments,
  learn,
  live,
  challenges,
  chat,
  alerts,
  profile,
  achievements,
  billing,
  settings,
  deletion,
  search,
];

export function getFeatureParts(partName) {
  return FEATURES.flatMap((feature) => feature[partName] ?? []);
}

export function getRoutes(sessionStatus) {
  return getFeatureParts('routes').filter(({ statuses = ['active'] }) => statuses.includes(sessionStatus));
}
