import * as notifications from 'expo-notifications';
import ImageViewer from 'react-native-image-viewing';

import { attachmentFiles } from './attachmentFiles';

/** The parts of the phone that an entry point hands to App. */
export function createDevice() {
  return { attachmentFiles, notifications, ImageViewer };
}
