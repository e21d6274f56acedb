import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { createI18n } from '../createI18n';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const APP_DIRECTORIES = ['components', 'context', 'hooks', 'navigation', 'pages', 'services', 'utils'];
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLURAL_FORMS = { ar: ['zero', 'one', 'two', 'few', 'many', 'other'], en: ['one', 'other'] };

function flattenCatalogue(node, keyPrefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[keyPrefix + name, value]] : flattenCatalogue(value, `${keyPrefix}${name}.`),
  );
}

function getMessages(locale) {
  return new Map(flattenCatalogue(createI18n(locale).getResourceBundle(locale, 'translation')));
}

const toBaseKey = (key) => key.replace(PLURAL_SUFFIX, '');
const getBaseKeys = (locale) => [...new Set([...getMessages(locale).keys()].map(toBaseKey))].sort();

// Arabic spells out "one" and "two", so `count` may be absent from a plural form.
function getPlaceholders(locale) {
  const placeholders = [...getMessages(locale)].flatMap(([key, message]) =>
    (message.match(/{{\w+}}/g) ?? [])
      .filter((name) => name !== '{{count}}')
      .map((name) => `${toBaseKey(key)} ${name}`),
  );
  return [...new Set(placeholders)].sort();
}

function readSources(directories) {
  return directories
    .flatMap((directory) =>
      readdirSync(path.join(PROJECT_DIRECTORY, directory), { recursive: true }).map((name) =>
        path.join(PROJECT_DIRECTORY, directory, name),
      ),
    )
    .filter((filePath) => filePath.endsWith('.js') && !filePath.includes('__tests__'))
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('\n');
}

function getServerDirectories() {
  return readdirSync(path.join(PROJECT_DIRECTORY, 'functions'), { withFileTypes: true })
    .filter((entry) => entry.isDirectory() && entry.name !== 'node_modules')
    .map((entry) => `functions/${entry.name}`);
}

const appSource = readSources(APP_DIRECTORIES);
const allSource = appSource + readSources(getServerDirectories());

// A key is used when the source spells it out, or a template literal or a parent key can produce it.
function isKeyUsed(key) {
  const [group, name] = key.split('.');
  if (group === 'refusals') return new RegExp(`\\b${name}\\b`).test(allSource);
  if (appSource.includes(`'${key}'`)) return true;

  const templates = appSource.match(/(?<=`)[a-z]\w*\.[\w.]*\$\{[^`]*(?=`)/g);
  return templates.some((template) =>
    new RegExp(`^${template.replace(/\$\{.*?\}/g, '.+')}(\\.|$)`).test(key),
  );
}

test('both languages have the same keys', () => {
  expect(getBaseKeys('ar')).toEqual(getBaseKeys('en'));
});

test('both languages have the same placeholders', () => {
  expect(getPlaceholders('ar')).toEqual(getPlaceholders('en'));
});

test.each(['ar', 'en'])('every plural has all the forms of %s', (locale) => {
  const messages = getMessages(locale);
  const pluralKeys = [...getMessages('ar').keys(), ...getMessages('en').keys()].filter((key) =>
    PLURAL_SUFFIX.test(key),
  );

  const expectedKeys = pluralKeys.flatMap((key) =>
    PLURAL_FORMS[locale].map((form) => `${toBaseKey(key)}_${form}`),
  );

  expect(expectedKeys.filter((key) => !messages.has(key))).toEqual([]);
});

test('no key is unused', () => {
  expect(getBaseKeys('en').filter((key) => !isKeyUsed(key))).toEqual([]);
});

test('every key that the app spells out exists', () => {
  const keys = getBaseKeys('en');

  expect(appSource.match(/(?<=\bt\(\s*')[\w.]+(?=')/g).filter((key) => !keys.includes(key))).toEqual([]);
});

test('every refusal reason has a message', () => {
  const messages = getMessages('en');
  const reasons = allSource.match(/(?<=createRefusal\(\s*')\w+/g);

  expect(reasons.filter((reason) => !messages.has(`refusals.${reason}`))).toEqual([]);
});

test('Arabic messages use Latin digits', () => {
  expect([...getMessages('ar')].filter(([, message]) => /[٠-٩]/.test(message))).toEqual([]);
});

test.each(['<b>x</b>', '{{count}}', '$t(common.back)'])('the title %s is shown as typed', (title) => {
  expect(createI18n('en').t('search.shareMessage', { title, count: 3 })).toBe(
    `\u2068${title}\u2069 on Mashq`,
  );
});
