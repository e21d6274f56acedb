import { readFileSync } from 'node:fs';

import { runExpo } from './expoCli.mjs';
import { resolveStatePath } from './paths.mjs';
import { runScript } from './processes.mjs';

// Exports the release app for both platforms, and fails when a bundle holds anything meant for development.

const OUTPUT_DIRECTORY = resolveStatePath('release-export');
const PLATFORMS = ['ios', 'android'];
const DEV_SOURCE_PATTERN = /^\/?(dev|tests|content)\/|\/react-native-web\//;
const DEV_STRINGS = ['demo-mashq', 'dev-receipt', 'mashq.test'];

function findProblems(platform) {
  const { fileMetadata } = JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/metadata.json`, 'utf8'));
  const bundlePath = `${OUTPUT_DIRECTORY}/${fileMetadata[platform].bundle}`;
  const bundle = readFileSync(bundlePath);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  if (!sources.includes('/App.js')) throw new Error(`The source map of ${bundlePath} does not list /App.js.`);

  return [
    ...sources.filter((source) => DEV_SOURCE_PATTERN.test(source)),
    ...DEV_STRINGS.filter((text) => bundle.includes(text)),
  ].map((problem) => `The ${platform} bundle holds ${problem}`);
}

await runScript(async () => {
  const exitCode = await runExpo([
    'export',
    '--source-maps',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    // The Hermes compiler has no build for Linux on Arm.
    ...(process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []),
    '--output-dir',
    OUTPUT_DIRECTORY,
  ]);
  if (exitCode !== 0) return exitCode;

  const problems = PLATFORMS.flatMap(findProblems);
  if (problems.length > 0) throw new Error(problems.join('\n'));
  console.log('The iOS and Android bundles hold nothing from dev/ or tests/.');
  return 0;
});
