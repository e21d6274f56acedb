const { readFileSync } = require('node:fs');

const DefaultSequencer = require('@jest/test-sequencer').default;

function wipesDatabase(test) {
  return /\bwipeDatabase\b/.test(readFileSync(test.path, 'utf8'));
}

/** A wipe runs a trigger for each deleted document, so tests that wipe go first, while there are few. */
module.exports = class MashqSequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    return [...sortedTests.filter(wipesDatabase), ...sortedTests.filter((test) => !wipesDatabase(test))];
  }
};
