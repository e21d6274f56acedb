import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { createMemoryStorage } from '../../../tests/support/fakes/memoryStorage';
import { applyLayoutDirection } from '../applyLayoutDirection';

let storage;

beforeEach(() => {
  jest.clearAllMocks();
  I18nManager.isRTL = false;
  storage = createMemoryStorage();
});

test('Arabic reloads at most once while isRTL stays false', async () => {
  await applyLayoutDirection(storage, 'rtl');
  await applyLayoutDirection(storage, 'rtl');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('a direction that already applies needs no reload', async () => {
  await applyLayoutDirection(storage, 'ltr');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('English on an Arabic phone disallows right-to-left', async () => {
  const allowSpy = jest.spyOn(I18nManager, 'allowRTL');

  await applyLayoutDirection(storage, 'ltr');

  expect(allowSpy).toHaveBeenCalledWith(false);
});

test('full storage cannot cause a reload loop', async () => {
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('database or disk is full'));

  await applyLayoutDirection(storage, 'rtl');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});
