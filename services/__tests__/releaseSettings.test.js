import { readReleaseSettings } from '../releaseSettings';

test('a missing setting names itself', () => {
  expect(readReleaseSettings).toThrow('EXPO_PUBLIC_FIREBASE_PROJECT_ID');
});
