import { openSettings, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

/** From Android 12 a reminder can be an hour late without this permission, and Expo cannot read its state. */
export function hasExactAlarmSetting() {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;
}

export function openExactAlarmSettings() {
  return sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() => openSettings());
}
