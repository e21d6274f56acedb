import { assertOwnMediaUrls } from '../access.js';

const caller = { mediaUrlPrefix: 'https://media.example/members/key/' };

test("a file under the caller's prefix is accepted", () => {
  expect(() => assertOwnMediaUrls(caller, [`${caller.mediaUrlPrefix}poster.webp`])).not.toThrow();
});

test('a local file in a directory with an escaped name is accepted', () => {
  const url = 'file:///data/host.exp.exponent/%2540anonymous%252Fmashq/media/poster.webp';

  expect(() => assertOwnMediaUrls({ mediaUrlPrefix: 'file://' }, [url])).not.toThrow();
});

test.each([
  'poster.webp?a',
  'poster.webp#a',
  './poster.webp',
  '../other/poster.webp',
  '%2E%2e/poster.webp',
  '%70oster.webp',
  'pos\tter.webp',
])('the alias %j is refused', (path) => {
  expect(() => assertOwnMediaUrls(caller, [caller.mediaUrlPrefix + path])).toThrow('must be a plain URL');
});
