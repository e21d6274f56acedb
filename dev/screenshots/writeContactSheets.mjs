import { readFileSync } from 'node:fs';

import { resolveStatePath } from '../scripts/paths.mjs';
import { getScreenshotPath } from './captureScene.mjs';

const COLUMN_COUNT = 5;
const SCENES_PER_SHEET = 10;

function renderSheet(scenes, variant) {
  const figures = scenes.map((scene) => {
    const data = readFileSync(getScreenshotPath(scene, variant), 'base64');
    return `<div>${scene.name}<br><img width="${variant.viewport.width}" src="data:image/png;base64,${data}"></div>`;
  });
  const columnCount = Math.min(COLUMN_COUNT, scenes.length);
  return `<main style="display: inline-grid; grid-template-columns: repeat(${columnCount}, auto); gap: 12px;
    padding: 12px; background: #9aa5b1; font: 18px sans-serif">${figures.join('')}</main>`;
}

/** Writes each feature's screenshots side by side, and returns the paths of the sheets. */
export async function writeContactSheets(browser, scenes, variant) {
  const page = await browser.newPage();
  const sheetPaths = [];

  for (const feature of new Set(scenes.map((scene) => scene.feature))) {
    const featureScenes = scenes.filter((scene) => scene.feature === feature);
    for (let index = 0; index < featureScenes.length; index += SCENES_PER_SHEET) {
      const sheetNumber = index / SCENES_PER_SHEET + 1;
      const sheetPath = resolveStatePath('screenshots', `${feature}.${variant.name}.${sheetNumber}.png`);
      await page.setContent(renderSheet(featureScenes.slice(index, index + SCENES_PER_SHEET), variant));
      await page.locator('main').screenshot({ path: sheetPath });
      sheetPaths.push(sheetPath);
    }
  }
  await page.close();
  return sheetPaths;
}
