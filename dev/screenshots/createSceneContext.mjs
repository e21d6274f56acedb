import { readdirSync, readFileSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';

import { createInstance } from 'i18next';

import { readRecords } from '../emulators/records.mjs';
import { waitForTriggers } from '../emulators/waitForTriggers.mjs';
import { resolveFromRoot } from '../scripts/paths.mjs';
import { isPageSettled } from './browserScripts.mjs';

const SETTLE_TIMEOUT_MS = 10_000;
// A listener reports an unreachable server only after the app's request timeout of 30 seconds.
const ERROR_STATE_TIMEOUT_MS = 45_000;
const QUIET_MS = 500;
const EMAIL_POLL_INTERVAL_MS = 100;
const BIDI_MARKS = '[\\u200e\\u200f\\u2066-\\u2069]*';

function createTranslator(locale) {
  const i18n = createInstance();
  i18n.init({ lng: locale, resources: {}, initAsync: false, interpolation: { escapeValue: false } });
  const directory = resolveFromRoot('i18n', locale);
  for (const fileName of readdirSync(directory).filter((name) => name.endsWith('.json'))) {
    i18n.addResourceBundle(locale, 'translation', JSON.parse(readFileSync(`${directory}/${fileName}`)), true);
  }
  return i18n.t;
}

/** Matches exactly `text`, whatever direction marks the app puts in it. */
function toPattern(text) {
  if (text instanceof RegExp) return text;
  const characters = [...text].map((character) => character.replace(/[.*+?^${}()|[\]\\]/, '\\$&'));
  return new RegExp(`^${BIDI_MARKS}${characters.join(BIDI_MARKS)}${BIDI_MARKS}$`);
}

/** Returns what a scene's `prepare` and `act` receive: the seed's context and these helpers. */
export function createSceneContext({ page, suite, seedContext, locale, state }) {
  const t = createTranslator(locale);
  // Screens under the top one stay in the document.
  const visibleElements = page.locator(':visible:not([aria-hidden="true"] *)');

  /** Returns the visible element with this label or text. A sheet comes last in the document, so it wins. */
  function findElement(text) {
    const pattern = toPattern(text);
    return page.getByLabel(pattern).or(page.getByText(pattern)).and(visibleElements).last();
  }

  /** `requestState` is 'loading' (no answer) or 'error'. `urlPart` limits it to one callable, by name. */
  async function interceptRequests(requestState, urlPart = '') {
    const serverPorts = [suite.ports.firestore, suite.ports.functions].map(String);
    await page.route(
      (url) => serverPorts.includes(url.port) && url.pathname.includes(urlPart),
      (route) => (requestState === 'loading' ? undefined : route.abort()),
    );
  }

  /** Waits for skeletons, images and updates to end. A screen that never rests is captured as it is. */
  async function waitUntilSettled(quietMs = QUIET_MS) {
    await delay(quietMs);
    await page
      .waitForFunction(
        isPageSettled,
        { quietMs, allowsBusy: state === 'loading' },
        { timeout: SETTLE_TIMEOUT_MS, polling: 100 },
      )
      .catch(() => {});
  }

  return {
    ...seedContext,
    page,
    locale,
    t,
    findElement,
    interceptRequests,
    waitUntilSettled,
    waitForErrorState: () => findElement(t('states.errorTitle')).waitFor({ timeout: ERROR_STATE_TIMEOUT_MS }),
    waitForTriggers: () => waitForTriggers(seedContext.firestore),
    pressElement: (text) => findElement(text).click(),
    fillField: (label, value) =>
      page
        .getByLabel(toPattern(label))
        .and(page.locator('input:visible, textarea:visible'))
        .last()
        .fill(value),
    navigateTo: (...route) =>
      page.evaluate((values) => window.mashq.navigationRef.navigate(...values), route),

    async scrollBy(distance) {
      const { width, height } = page.viewportSize();
      await page.mouse.move(width / 2, height / 2);
      await page.mouse.wheel(0, distance);
    },

    /** Presses the control `label`, and answers the picker with files from content/images. */
    async pickImages(label, fileNames) {
      const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), findElement(label).click()]);
      await fileChooser.setFiles(fileNames.map((fileName) => resolveFromRoot('content/images', fileName)));
    },

    async goOffline() {
      await interceptRequests('error');
      await page.evaluate(() => window.setOnline(false));
    },

    async waitForEmail(address) {
      for (let elapsedMs = 0; elapsedMs < SETTLE_TIMEOUT_MS; elapsedMs += EMAIL_POLL_INTERVAL_MS) {
        const email = readRecords(suite.directory, 'emails').findLast(({ to }) => to === address);
        if (email) return email;
        await delay(EMAIL_POLL_INTERVAL_MS);
      }
      throw new Error(`No email reached ${address} within ${SETTLE_TIMEOUT_MS} ms.`);
    },
  };
}
