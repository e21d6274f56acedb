import { MINUTE_MS } from '../../functions/shared/time';
import { updateMember } from '../accounts/member';
import { sendOnlineRequest } from '../firebase/sendOnlineRequest';

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

async function uploadAvatar(mediaStore, localUri) {
  const { url } = await sendOnlineRequest(() => mediaStore.upload(localUri, 'avatar'), UPLOAD_TIMEOUT_MS);
  return url;
}

/** `avatarUri` is the member's current `avatarUrl`, the URI of a newly picked file, or null for no picture. */
export async function saveProfile({ firebase, mediaStore }, member, { displayName, avatarUri }) {
  const isAvatarChanged = avatarUri !== member.avatarUrl;
  const avatarUrl = isAvatarChanged && avatarUri ? await uploadAvatar(mediaStore, avatarUri) : avatarUri;

  await sendOnlineRequest(() => updateMember(firebase, member.id, { displayName, avatarUrl }));
  if (isAvatarChanged && member.avatarUrl) mediaStore.remove(member.avatarUrl).catch(console.warn);
}
