import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { readJson, writeJson } from '../storage/jsonStorage';
import { RELOADED_DIRECTION_KEY } from '../storage/storageKeys';

/**
 * Native views take their direction from I18nManager, which changes only on a reload. The stored marker
 * limits that to one reload per change, even on a phone where the setting does not last.
 */
export async function applyLayoutDirection(storage, direction) {
  const isRtl = direction === 'rtl';
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);

  if ((await readJson(storage, RELOADED_DIRECTION_KEY)) === direction) return;
  const isMarkerStored = await writeJson(storage, RELOADED_DIRECTION_KEY, direction);
  if (isMarkerStored && Boolean(I18nManager.isRTL) !== isRtl) await reloadAppAsync();
}
