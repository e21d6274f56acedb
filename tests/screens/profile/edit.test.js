import { screen } from '@testing-library/react-native';

import { createI18n } from '../../../i18n/createI18n';
import { openOwnProfile, pressButtonOnceEnabled } from '../../support/screens/accounts';
import {
  fillField,
  getDocument,
  pressControl,
  queuePickedImages,
  waitForDocument,
  waitUntil,
} from '../../support/app';

const { t } = createI18n('en');

async function openEditProfile(fields) {
  const profile = await openOwnProfile(fields);
  await pressControl(t('profile.edit.title'));
  return profile;
}

test('a name with markup is saved and shown as typed', async () => {
  const { app, member } = await openEditProfile();
  await fillField(t('accounts.displayName'), '<b>x</b> {{count}}');
  await pressButtonOnceEnabled(t('common.save'));
  await waitUntil(() => app.getCurrentRoute().name === 'Profile');

  expect(await screen.findByText('<b>x</b> {{count}}')).toBeOnTheScreen();
  await waitForDocument(`profiles/${member.uid}`, { displayName: '<b>x</b> {{count}}' });
});

test('a new picture is uploaded and the old file removed', async () => {
  const { app, member } = await openEditProfile({ avatarUrl: 'file:///media/old.webp' });
  const removeMedia = jest.spyOn(app.services.mediaStore, 'remove');
  queuePickedImages(1);
  await pressControl(t('profile.edit.choosePicture'));
  await pressButtonOnceEnabled(t('common.save'));

  await waitUntil(() => expect(removeMedia).toHaveBeenCalledWith('file:///media/old.webp'));
  expect((await getDocument(`users/${member.uid}`)).avatarUrl).toMatch(/avatar-/);
});

test('the picture can be removed', async () => {
  const { member } = await openEditProfile({ avatarUrl: 'file:///media/old.webp' });
  await pressControl(t('profile.edit.removePicture'));
  await pressButtonOnceEnabled(t('common.save'));

  await waitForDocument(`users/${member.uid}`, { avatarUrl: null });
});

test('a failed upload is shown and keeps the typed name', async () => {
  const { app } = await openEditProfile();
  jest.spyOn(app.services.mediaStore, 'upload').mockRejectedValue(new Error('upload failed'));
  queuePickedImages(1);
  await pressControl(t('profile.edit.choosePicture'));
  await screen.findByRole('button', { name: t('profile.edit.removePicture') });
  await fillField(t('accounts.displayName'), 'Layla');
  await pressButtonOnceEnabled(t('common.save'));

  expect(await screen.findByText(t('refusals.unknown'))).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Layla')).toBeOnTheScreen();
});

test('leaving with changes asks first', async () => {
  const { app } = await openEditProfile();
  await fillField(t('accounts.displayName'), 'Layla');
  await pressControl(t('common.close'));
  await screen.findByText(t('profile.edit.discardTitle'));

  expect(app.getCurrentRoute().name).toBe('EditProfile');
});

test('discarding the changes closes the form', async () => {
  const { app } = await openEditProfile();
  await fillField(t('accounts.displayName'), 'Layla');
  await pressControl(t('common.close'));
  await pressControl(t('profile.edit.discard'));

  await waitUntil(() => expect(app.getCurrentRoute().name).toBe('Profile'));
});

test('leaving during a save does not offer to discard it', async () => {
  const { app } = await openEditProfile();
  jest.spyOn(app.services.mediaStore, 'upload').mockReturnValue(new Promise(() => {}));
  queuePickedImages(1);
  await pressControl(t('profile.edit.choosePicture'));
  await pressButtonOnceEnabled(t('common.save'));
  await screen.findByRole('button', { name: t('common.save'), busy: true });

  await pressControl(t('common.close'));

  expect(screen.getByText(t('profile.edit.saving'))).toBeOnTheScreen();
  expect(screen.queryAllByText(t('profile.edit.discardTitle')).length).toBe(0);
});
