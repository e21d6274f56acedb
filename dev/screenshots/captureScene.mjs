import { randomUUID } from 'node:crypto';

import { resolveStatePath } from '../scripts/paths.mjs';
import { MEMBERS } from '../seed/members.mjs';
import { findControlProblems, isNavigationReady, preparePage, scaleText } from './browserScripts.mjs';
import { createSceneContext } from './createSceneContext.mjs';
import { applyVariant } from './variants.mjs';

const ACTION_TIMEOUT_MS = 25_000;
const VARIANT_QUIET_MS = 200;
const TOUCH_TARGET_SIZE = 44;
const TAB_NAMES = ['Home', 'Learn', 'Live', 'Chat', 'Profile'];
// The keys of services/storage/storageKeys.js, which only the app's bundler can import.
const STORAGE_KEY_PREFIX = 'mashq:v1:';

export function getScreenshotPath(scene, variant) {
  return resolveStatePath('screenshots', scene.feature, `${scene.name}.${variant.name}.png`);
}

/** Returns the scene's login, and the `users` document as the phone would have stored it. */
async function prepareAccount({ member = 'pro' }, { auth, firestore, locale, Timestamp }) {
  if (member === null) return {};
  if (member === 'unregistered') {
    const credentials = { email: `${randomUUID()}@mashq.test`, password: randomUUID() };
    await auth.createUser(credentials);
    return { credentials };
  }

  const reference = firestore.doc(`users/${member}`);
  await reference.update({ locale });
  const fields = Object.entries((await reference.get()).data()).map(([name, value]) => [
    name,
    value instanceof Timestamp ? value.toMillis() : value,
  ]);
  return { credentials: MEMBERS[member], lastMember: { ...Object.fromEntries(fields), id: member } };
}

async function openScene(scene, context, { suite, appUrl }) {
  const { page, locale } = context;
  await scene.prepare?.(context);
  const { credentials, lastMember = null } = await prepareAccount(scene, context);
  const storedValues = {
    lastMember,
    preferences: { locale },
    reloadedDirection: locale === 'ar' ? 'rtl' : 'ltr',
  };

  await page.addInitScript(preparePage, {
    scene: { ports: suite.ports, credentials, notificationOptions: scene.notifications },
    storageEntries: Object.fromEntries(
      Object.entries(storedValues).map(([name, value]) => [`${STORAGE_KEY_PREFIX}${name}`, value]),
    ),
    isOffline: scene.state === 'offlineUncached',
    isLoading: scene.state === 'loading',
  });
  if (['loading', 'error', 'offlineUncached'].includes(scene.state))
    await context.interceptRequests(scene.state);

  await page.goto(appUrl);
  await page.waitForFunction(isNavigationReady, null, { polling: 100 });
  const [routeName, params] = [scene.route].flat();
  if (TAB_NAMES.includes(routeName)) await context.navigateTo('Tabs', { screen: routeName, params });
  else if (routeName) await context.navigateTo(routeName, params);
  await context.waitUntilSettled();

  if (scene.state === 'offline') await context.goOffline();
  await scene.act?.(context);
  if (scene.state === 'offline' || scene.act) await context.waitUntilSettled();
}

/** Writes `scene` in each of `variants`, which share a locale. Returns the errors of the page and the scene. */
export async function captureScene(scene, variants, { browser, appUrl, suite, seedContext }) {
  const [{ locale }] = variants;
  const page = await browser.newPage({
    locale,
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
    permissions: ['microphone'],
  });
  const errors = [];
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  // An error boundary keeps a render error from the page, and React logs it instead.
  page.on('console', (message) => {
    if (message.type() === 'error' && /^\w*Error: /.test(message.text())) errors.push(message.text());
  });

  const context = createSceneContext({ page, suite, seedContext, locale, state: scene.state });
  await applyVariant(page, variants[0]);
  await openScene(scene, context, { suite, appUrl }).catch((error) => errors.push(error.message));

  for (const variant of variants) {
    if (variant !== variants[0]) {
      await applyVariant(page, variant);
      await context.waitUntilSettled(VARIANT_QUIET_MS);
    }
    if (variant.fontScale) {
      await page.evaluate(scaleText, variant.fontScale);
      await context.waitUntilSettled(VARIANT_QUIET_MS);
    }
    await page.screenshot({ path: getScreenshotPath(scene, variant) });
    const problems = await page.evaluate(findControlProblems, TOUCH_TARGET_SIZE);
    errors.push(...problems.map((problem) => `${variant.name}: ${problem}`));
  }
  await page.close();
  return errors;
}
