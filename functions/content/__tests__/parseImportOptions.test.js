import { parseImportOptions } from '../parseImportOptions.js';

const REQUIRED_ARGUMENTS = ['--project', 'demo-mashq', '--media-base-url', 'https://media.example.com/art'];

test('the challenge start date is optional', () => {
  expect(parseImportOptions(REQUIRED_ARGUMENTS)).toEqual({
    projectId: 'demo-mashq',
    mediaBaseUrl: 'https://media.example.com/art',
    challengeStartDate: null,
  });
});

test('the challenge start date is midnight UTC', () => {
  const options = parseImportOptions([...REQUIRED_ARGUMENTS, '--challenge-start', '2027-03-07']);

  expect(options.challengeStartDate.toISOString()).toBe('2027-03-07T00:00:00.000Z');
});

test('the error names every missing option', () => {
  expect(() => parseImportOptions([])).toThrow('--project is required\n--media-base-url is required');
});

test('the error names an unknown option', () => {
  expect(() => parseImportOptions([...REQUIRED_ARGUMENTS, '--overwrite'])).toThrow('--overwrite');
});

test.each([
  ['--project', 'My Project'],
  ['--media-base-url', 'media.example.com'],
  ['--media-base-url', 'ftp://media.example.com'],
  ['--media-base-url', 'https://media.example.com/?token=1'],
  ['--challenge-start', '07/03/2027'],
  ['--challenge-start', '2027-02-30'],
])('the error names %s and its invalid value %s', (optionName, value) => {
  const parseOptions = () => parseImportOptions([...REQUIRED_ARGUMENTS, optionName, value]);

  expect(parseOptions).toThrow(`${optionName} must`);
  expect(parseOptions).toThrow(`received "${value}"`);
});
