import { useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useImagePicker } from '../useImagePicker';

/** The picture in the profile form. `avatarUri` is `savedUrl` until the member picks or removes one. */
export function useAvatarChoice(savedUrl) {
  const { attachmentFiles } = useServices().device;
  const { pickImages, isPreparing } = useImagePicker({ kind: 'avatar' });
  const [choice, setChoice] = useState(null);

  // Deletes the picked file when `choice` changes or the form unmounts.
  useEffect(
    () => () => {
      if (choice?.fileName) attachmentFiles.deleteFile(choice.fileName);
    },
    [attachmentFiles, choice],
  );

  async function pickAvatar() {
    const [attachment] = await pickImages(1);
    if (!attachment) return;
    setChoice({ fileName: attachment.fileName, uri: attachmentFiles.getFileUri(attachment.fileName) });
  }

  return {
    avatarUri: choice ? choice.uri : savedUrl,
    isPreparing,
    pickAvatar,
    removeAvatar: () => setChoice({ uri: null }),
  };
}
