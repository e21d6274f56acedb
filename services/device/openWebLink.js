import { openURL } from 'expo-linking';

import { createRefusal } from '../firebase/errors';

/** Opens an https link. Other schemes could start any app on the phone, so they are refused. */
export async function openWebLink(url) {
  const trimmedUrl = String(url).trim();
  if (!/^https:\/\/\S+$/i.test(trimmedUrl)) {
    throw createRefusal('unsupportedLink', `url must use https, received ${url}`);
  }
  // Android matches schemes in lower case only.
  await openURL(trimmedUrl.replace(/^https/i, 'https'));
}
