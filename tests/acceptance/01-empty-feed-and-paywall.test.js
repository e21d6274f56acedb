import { screen } from '@testing-library/react-native';

import { createMember, createSpace, pressControl, pressText, renderApp } from '../support/app';
import { deletePreviews } from '../support/server/posts';

let proSpace;

beforeAll(async () => {
  await deletePreviews();
  proSpace = await createSpace({ proOnly: true });
});

test('a new free account sees the empty feed on Home', async () => {
  await renderApp({ member: await createMember() });

  expect(await screen.findByText('No posts yet — be the first.')).toBeOnTheScreen();
});

test('choosing a Pro space in Compose shows the paywall', async () => {
  const { t } = await renderApp({ member: await createMember({ locale: 'ar' }) });

  await pressText(t('posts.compose.newTitle'));
  await pressControl(t('posts.compose.space'));
  await pressText(proSpace.nameAr);

  expect(await screen.findByText(t('billing.subscribe'))).toBeOnTheScreen();
});

test("a Pro space's own Compose button shows the paywall", async () => {
  const { t } = await renderApp({ member: await createMember() });

  await pressControl(proSpace.nameEn);
  await screen.findByText(t('posts.feed.emptyTitle'));
  await pressControl(t('posts.compose.newTitle'));

  expect(await screen.findByText(t('billing.subscribe'))).toBeOnTheScreen();
});
