import { readdirSync } from 'node:fs';

const SCENES_URL = new URL('./scenes/', import.meta.url);

/** Returns the scenes that `filters` name, each as `feature` or `feature/scene-name-prefix`; all without any. */
export async function loadScenes(filters) {
  const features = readdirSync(SCENES_URL)
    .map((fileName) => fileName.replace(/\.mjs$/, ''))
    .filter((feature) => filters.length === 0 || filters.some((filter) => filter.split('/')[0] === feature));

  const scenesByFeature = await Promise.all(
    features.map(async (feature) => {
      const { default: scenes } = await import(new URL(`${feature}.mjs`, SCENES_URL));
      return scenes.map((scene) => ({ ...scene, feature, id: `${feature}/${scene.name}` }));
    }),
  );
  const scenes = scenesByFeature
    .flat()
    .filter((scene) => filters.length === 0 || filters.some((filter) => scene.id.startsWith(filter)));
  if (scenes.length === 0) throw new Error(`No scene matches: ${filters.join(' ')}`);
  return scenes;
}
