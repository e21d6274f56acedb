import { openURL } from 'expo-linking';

import { openWebLink } from '../openWebLink';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

test('an https link opens whatever its letter case and surrounding spaces', async () => {
  await openWebLink(' HTTPS://example.com/Grid ');

  expect(openURL).toHaveBeenCalledWith('https://example.com/Grid');
});

test.each(['http://example.com', 'javascript:alert(1)', 'tel:123', undefined])(
  'the link %p is refused',
  async (url) => {
    await expect(openWebLink(url)).rejects.toMatchObject({ details: { reason: 'unsupportedLink' } });
  },
);
