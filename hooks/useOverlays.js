import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useOverlayStore } from '../context/OverlayContext';
import { getErrorReason } from '../services/firebase/errors';

export function getRefusalMessage(t, reason) {
  return t([`refusals.${reason}`, 'refusals.unknown']);
}

export function getErrorMessage(t, error) {
  return getRefusalMessage(t, getErrorReason(error));
}

function createOverlayControls(store, t) {
  function openSheet(sheet) {
    Keyboard.dismiss();
    store.getState().sheet?.onDismiss?.();
    store.setState({ sheet: { ...sheet, key: randomUUID() } });
  }

  function showToast(message, { tone = 'success' } = {}) {
    store.setState({ toast: { message, tone, key: randomUUID() } });
  }

  return {
    /** Shows `renderContent({ closeSheet })` in the bottom sheet. */
    showSheet: (renderContent, { title } = {}) => openSheet({ title, renderContent }),

    /** Each action is `{ label, icon, onPress, isDestructive?, isSelected? }`; falsy entries are skipped. */
    showActions: ({ title, message, actions }) =>
      openSheet({ title, message, actions: actions.filter(Boolean) }),

    /** Resolves to true when the member confirms, and to false when the sheet closes in any other way. */
    confirmAction: ({ title, message, confirmLabel, isDestructive = false }) =>
      new Promise((resolve) => {
        const confirmation = { confirmLabel, isDestructive, onConfirm: () => resolve(true) };
        openSheet({ title, message, confirmation, onDismiss: () => resolve(false) });
      }),

    showToast,
    showError: (error) => showToast(getErrorMessage(t, error), { tone: 'danger' }),

    /** Opens `images` (each with a `url`) in the zooming viewer. */
    showImages: (images, { initialIndex = 0, onIndexChange, onClose } = {}) =>
      store.setState({ imageViewer: { images, initialIndex, onIndexChange, onClose } }),
  };
}

export function useOverlays() {
  const store = useOverlayStore();
  const { t } = useTranslation();
  return useMemo(() => createOverlayControls(store, t), [store, t]);
}
