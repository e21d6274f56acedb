import { useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

/**
 * Tracks which pinned critique is open. `numberedPins` are the sent ones among `pins`, in order.
 * `selectedComment` is undefined once its pin is gone, such as after a report or a change of version.
 */
export function usePinSelection({ rows, pins, scrollToPin }) {
  const [selectedId, setSelectedId] = useState(null);
  const numberedPins = useMemo(
    () => pins.filter(({ number }) => number).sort((first, second) => first.number - second.number),
    [pins],
  );
  const selectedIndex = numberedPins.findIndex(({ id }) => id === selectedId);

  const showPin = useCallback(
    ({ id, pin }) => {
      Keyboard.dismiss();
      setSelectedId(id);
      scrollToPin(pin);
    },
    [scrollToPin],
  );
  const clearSelection = useCallback(() => setSelectedId(null), []);

  function selectPin(pinId) {
    const pin = numberedPins.find(({ id }) => id === pinId);
    if (pin) showPin({ id: pinId, pin });
  }

  return {
    numberedPins,
    selectedComment: selectedIndex >= 0 ? rows.find(({ id }) => id === selectedId).comment : undefined,
    showPin,
    selectPin,
    stepSelection: (step) => selectPin(numberedPins.at((selectedIndex + step) % numberedPins.length).id),
    clearSelection,
  };
}
