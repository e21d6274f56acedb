import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TYPOGRAPHY } from '../../constants/theme';
import { useAccount } from '../../context/AccountContext';
import { useOverlays } from '../useOverlays';

const STATE_KEY = 'readerTextSize';
const FONT_SIZES = { small: 15, standard: TYPOGRAPHY.reader.fontSize, large: 19, larger: 22, largest: 25 };

/** Returns the reader's `fontSize`, which the phone remembers, and the function that opens its menu. */
export function useTextSize() {
  const { t } = useTranslation();
  const { stateArea } = useAccount();
  const { showActions } = useOverlays();
  const [sizeName, setSizeName] = useState(() => stateArea.readValue(STATE_KEY) ?? 'standard');

  function selectSize(name) {
    setSizeName(name);
    stateArea.writeValue(STATE_KEY, name);
  }

  function showTextSizes() {
    showActions({
      title: t('learn.lesson.textSize'),
      actions: Object.keys(FONT_SIZES).map((name) => ({
        label: t(`learn.lesson.textSizes.${name}`),
        isSelected: name === sizeName,
        onPress: () => selectSize(name),
      })),
    });
  }

  return { fontSize: FONT_SIZES[sizeName], showTextSizes };
}
