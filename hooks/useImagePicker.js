import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { createImageAttachment, pickImageUris } from '../services/device/imageAttachments';
import { getErrorReason } from '../services/firebase/errors';
import { getErrorMessage, useOverlays } from './useOverlays';

/** Both functions resolve to outbox attachments, and tell the member about any image that they leave out. */
export function useImagePicker({ kind = 'image' } = {}) {
  const { t } = useTranslation();
  const { attachmentFiles } = useServices().device;
  const { confirmAction, showError } = useOverlays();
  const [isPreparing, setIsPreparing] = useState(false);

  async function prepareImages(uris) {
    const attachments = [];
    setIsPreparing(true);
    // One at a time: each image is decoded at full size.
    for (const uri of uris) {
      try {
        attachments.push(await createImageAttachment(attachmentFiles, { uri, kind }));
      } catch (error) {
        showError(error);
      }
    }
    setIsPreparing(false);
    return attachments;
  }

  async function explainPhotoAccess(error) {
    const isConfirmed = await confirmAction({
      title: t('images.photoAccessTitle'),
      message: getErrorMessage(t, error),
      confirmLabel: t('common.openSettings'),
    });
    if (isConfirmed) await openSettings();
  }

  async function pickImages(maxCount) {
    try {
      return await prepareImages(await pickImageUris(maxCount));
    } catch (error) {
      if (getErrorReason(error) === 'photoAccessDenied') explainPhotoAccess(error);
      else showError(error);
      return [];
    }
  }

  return { pickImages, prepareImages, isPreparing };
}
