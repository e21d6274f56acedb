import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useLocale } from '../../context/LocaleContext';
import { playTapHaptic } from '../../services/device/haptics';

export const CANCEL_DISTANCE = 96;
/** A shorter press is a tap, which keeps recording without a finger on the button. */
const HOLD_MIN_MS = 300;

/**
 * Drives `recording` (see useVoiceRecording) from the record button: hold and release to send, slide
 * towards the input to cancel, or tap to start and tap again to send. `mode` is idle, holding or handsFree.
 */
export function useRecordGesture(recording) {
  const { direction } = useLocale();
  const isRecording = useStore(recording.store, (state) => state.status !== 'idle' && !state.outcome);
  const [isHandsFree, setIsHandsFree] = useState(false);
  const slideDistance = useSharedValue(0);
  const pressRef = useRef(null);

  // Going back first ends the recording, which is then added to the draft.
  usePreventRemove(isRecording && isHandsFree, recording.interruptRecording);

  function startRecording({ isTap }) {
    playTapHaptic();
    slideDistance.set(0);
    setIsHandsFree(isTap);
    recording.startRecording();
  }

  function handleGrant({ nativeEvent: { pageX, timestamp } }) {
    pressRef.current = { pageX, timestamp, startsRecording: !isRecording };
    if (!isRecording) startRecording({ isTap: false });
    // Keeps a native scroll view or back gesture from taking the touch.
    return true;
  }

  function handleMove({ nativeEvent: { pageX } }) {
    const press = pressRef.current;
    if (!press?.startsRecording) return;

    const distance = Math.max(0, direction === 'rtl' ? pageX - press.pageX : press.pageX - pageX);
    slideDistance.set(distance);
    if (distance < CANCEL_DISTANCE) return;
    pressRef.current = null;
    playTapHaptic();
    recording.cancelRecording();
  }

  function handleRelease({ nativeEvent: { timestamp } }) {
    const press = pressRef.current;
    if (!press) return;

    if (press.startsRecording && timestamp - press.timestamp < HOLD_MIN_MS) setIsHandsFree(true);
    else recording.finishRecording();
  }

  const activeMode = isHandsFree ? 'handsFree' : 'holding';
  return {
    mode: isRecording ? activeMode : 'idle',
    slideDistance,
    /** Handles the screen reader's activate action. */
    toggleRecording: () => (isRecording ? recording.finishRecording() : startRecording({ isTap: true })),
    responderProps: {
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderGrant: handleGrant,
      onResponderMove: handleMove,
      onResponderRelease: handleRelease,
      onResponderTerminate: recording.interruptRecording,
    },
  };
}
