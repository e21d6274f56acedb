const path = require('node:path');

const resolveForPhone = require('@react-native/jest-preset/jest/resolver');

const SERVER_MODULES_PATH = path.join('functions', 'node_modules');

/** Screen tests also load the Admin SDK, whose dependencies must resolve as they do under Node. */
module.exports = function resolveModule(request, options) {
  return options.basedir.includes(SERVER_MODULES_PATH)
    ? options.defaultResolver(request, { ...options, conditions: ['node', 'require', 'default'] })
    : resolveForPhone(request, options);
};
