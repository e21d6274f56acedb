// Makes Jest's runtime match the phone's: a network that works, and none of the APIs that Hermes lacks.

for (const [name, value] of Object.entries(global.nodeGlobals)) {
  Object.defineProperty(global, name, { value, configurable: true, writable: true });
}

// The preset makes this a mock function, which would record each of React's millions of calls.
global.performance.now = () => Date.now();

const iteratorPrototype = Object.getPrototypeOf(Object.getPrototypeOf([][Symbol.iterator]()));
const APIS_MISSING_FROM_HERMES = [
  [Intl, ['PluralRules', 'RelativeTimeFormat', 'Segmenter', 'ListFormat', 'DisplayNames', 'Locale']],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
  [iteratorPrototype, Object.getOwnPropertyNames(iteratorPrototype)],
  [global, ['crypto', 'FinalizationRegistry', 'Iterator']],
];

for (const [owner, names] of APIS_MISSING_FROM_HERMES) {
  names.forEach((name) => delete owner[name]);
}
