import { parseArgs } from 'node:util';

import { connectAdmin } from '../emulators/connectAdmin.mjs';
import { getKeptSuite, stopKeptSuite } from '../emulators/keptSuite.mjs';
import { startSuite } from '../emulators/startSuite.mjs';
import { captureScene } from '../screenshots/captureScene.mjs';
import { loadScenes } from '../screenshots/loadScenes.mjs';
import { deleteSeedSnapshot, restoreSeedData } from '../screenshots/seedData.mjs';
import { VARIANTS } from '../screenshots/variants.mjs';
import { buildWebApp, MEDIA_BASE_URL, openBrowser } from '../screenshots/webApp.mjs';
import { writeContactSheets } from '../screenshots/writeContactSheets.mjs';
import { createSeedContext } from '../seed/createSeedContext.mjs';
import { runScript } from './processes.mjs';

const KEPT_SUITE_NAME = 'kept-screenshot-suite';
const ERROR_MAX_LENGTH = 700;
const OPTIONS = {
  variant: { type: 'string' },
  reseed: { type: 'boolean' },
  'keep-emulators': { type: 'boolean' },
  'stop-emulators': { type: 'boolean' },
};

function selectVariants(variantList) {
  const variants = VARIANTS.filter(({ name }) => variantList?.split(',').includes(name) ?? true);
  if (variants.length === 0) {
    throw new Error(
      `--variant must list some of ${VARIANTS.map(({ name }) => name)}, received ${variantList}`,
    );
  }
  return variants;
}

async function startSeededSuite({ shouldKeep }) {
  const suite = (await getKeptSuite(KEPT_SUITE_NAME, { shouldKeep })) ?? (await startSuite());
  const seedContext = createSeedContext({ admin: connectAdmin(suite), mediaBaseUrl: MEDIA_BASE_URL });
  await restoreSeedData(suite, seedContext);
  return { suite, seedContext };
}

await runScript(async () => {
  const { values: options, positionals: filters } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (options['stop-emulators']) return stopKeptSuite(KEPT_SUITE_NAME);
  if (options.reseed) deleteSeedSnapshot();
  const variants = selectVariants(options.variant);
  const scenes = await loadScenes(filters);

  const [server] = await Promise.all([
    startSeededSuite({ shouldKeep: options['keep-emulators'] }),
    buildWebApp(),
  ]);
  const { browser, appUrl } = await openBrowser();
  let failureCount = 0;

  for (const [index, locale] of [...new Set(variants.map((variant) => variant.locale))].entries()) {
    // Scenes change the data, and each locale must start from the same.
    if (index > 0) await restoreSeedData(server.suite, server.seedContext);
    const localeVariants = variants.filter((variant) => variant.locale === locale);
    for (const scene of scenes) {
      const errors = await captureScene(scene, localeVariants, { ...server, browser, appUrl });
      console.log(`${errors.length > 0 ? 'FAIL' : 'ok  '} ${scene.id} (${locale})`);
      new Set(errors).forEach((error) => console.error(error.slice(0, ERROR_MAX_LENGTH)));
      if (errors.length > 0) failureCount += 1;
    }
  }

  for (const variant of variants)
    console.log((await writeContactSheets(browser, scenes, variant)).join('\n'));
  return failureCount > 0 ? 1 : 0;
});
