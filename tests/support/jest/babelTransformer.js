const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const babelJest = require('babel-jest');

// Jest keeps a separate cache for each project, so each would compile React Native again, for about a minute.
// This cache is inside Jest's own, and all projects with the same Babel options share it.

function hashValues(...values) {
  return createHash('sha1').update(JSON.stringify(values)).digest('hex');
}

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
const TOOLCHAIN_HASH = hashValues(
  ['package-lock.json', 'babel.config.js'].map((name) =>
    fs.readFileSync(path.join(ROOT_DIRECTORY, name), 'utf8'),
  ),
);

/** Workers run in parallel, so none may read a partly written file. */
function writeAtomically(filePath, contents) {
  const temporaryPath = `${filePath}.${process.pid}`;
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(temporaryPath, contents);
  fs.renameSync(temporaryPath, filePath);
}

function createTransformer(babelOptions) {
  const transformer = babelJest.createTransformer(babelOptions);

  function getCacheKey(source, filePath, { instrument }) {
    return hashValues(
      TOOLCHAIN_HASH,
      babelOptions,
      path.relative(ROOT_DIRECTORY, filePath),
      source,
      instrument,
    );
  }

  function transformSource(source, filePath, options) {
    const cachePath = path.join(
      options.config.cacheDirectory,
      'mashq-babel',
      getCacheKey(source, filePath, options),
    );
    if (fs.existsSync(cachePath)) return JSON.parse(fs.readFileSync(cachePath, 'utf8'));

    const result = transformer.process(source, filePath, options);
    writeAtomically(cachePath, JSON.stringify(result));
    return result;
  }

  return { getCacheKey, process: transformSource };
}

module.exports = { createTransformer };
