import { useFocusEffect } from '@react-navigation/native';
import { useAudioRecorder } from 'expo-audio';
import { openSettings } from 'expo-linking';
import { useCallback, useEffect, useLayoutEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { usePlayback } from '../../context/PlaybackContext';
import { useServices } from '../../context/ServicesContext';
import { createVoiceRecorder, RECORDING_OPTIONS } from '../../services/chat/createVoiceRecorder';
import { useOverlays } from '../useOverlays';

/**
 * Returns the controls of createVoiceRecorder, with `startRecording` in place of `recordNote`. The note's
 * outbox attachment goes to `onFinish` when the member ends it, and to `onInterrupt` when the system does.
 */
export function useVoiceRecording({ onFinish, onInterrupt }) {
  const { t } = useTranslation();
  const { attachmentFiles } = useServices().device;
  const { confirmAction, showToast } = useOverlays();
  const playback = usePlayback();
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const voiceRecorder = useMemo(() => createVoiceRecorder({ recorder, playback }), [recorder, playback]);

  // A layout effect's cleanup runs before expo-audio releases the recorder.
  useLayoutEffect(() => voiceRecorder.cancelRecording, [voiceRecorder]);
  useFocusEffect(useCallback(() => voiceRecorder.interruptRecording, [voiceRecorder]));

  // The system would pause the recording in the background and resume it unasked.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') voiceRecorder.interruptRecording();
    });
    return () => subscription.remove();
  }, [voiceRecorder]);

  async function promptForMicrophone() {
    const isConfirmed = await confirmAction({
      title: t('chat.microphoneTitle'),
      message: t('chat.microphoneMessage'),
      confirmLabel: t('common.openSettings'),
    });
    if (isConfirmed) await openSettings();
  }

  async function startRecording() {
    const { outcome, note } = await voiceRecorder.recordNote();
    if (outcome === 'denied') return promptForMicrophone();
    if (outcome === 'tooShort') return showToast(t('chat.recordingTooShort'), { tone: 'danger' });
    if (outcome === 'cancelled') return undefined;

    const fileName = note && (await attachmentFiles.storeFile(note.uri).catch(() => null));
    if (!fileName) return showToast(t('chat.recordingFailed'), { tone: 'danger' });

    const attachment = { kind: 'voice', fileName, durationSec: note.durationSec, waveform: note.waveform };
    return outcome === 'finished' ? onFinish(attachment) : onInterrupt(attachment);
  }

  const { store, finishRecording, cancelRecording, interruptRecording } = voiceRecorder;
  return { store, startRecording, finishRecording, cancelRecording, interruptRecording };
}
