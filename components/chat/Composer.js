import { useAccount } from '../../context/AccountContext';
import { useAttachmentDraft } from '../../hooks/chat/useAttachmentDraft';
import { useRecordGesture } from '../../hooks/chat/useRecordGesture';
import { useVoiceRecording } from '../../hooks/chat/useVoiceRecording';
import { useOverlays } from '../../hooks/useOverlays';
import { enqueueMessage } from '../../services/chat/messages';
import { splitDraft } from '../../utils/chat/outgoingMessages';
import AttachImagesButton from './AttachImagesButton';
import ComposerAttachments from './ComposerAttachments';
import ComposerRow from './ComposerRow';
import RecordButton from './RecordButton';
import RecordingBar from './RecordingBar';

/** ComposerRow holds the text state, so that a keystroke re-renders no other component. */
export default function Composer({ conversationId }) {
  const { outbox } = useAccount();
  const { showError } = useOverlays();
  const { attachments, addAttachments, discardAttachment, takeAttachments } =
    useAttachmentDraft(conversationId);

  /** Queues the messages in order. A message that the outbox cannot store is restored to the draft. */
  function sendMessages(messages, restoreText) {
    for (const { text, attachment } of messages) {
      enqueueMessage(outbox, { conversationId, text, attachment }).catch((error) => {
        if (text) restoreText(text);
        if (attachment) addAttachments([attachment]);
        showError(error);
      });
    }
  }

  const recording = useVoiceRecording({
    onFinish: (attachment) => sendMessages([{ attachment }]),
    onInterrupt: (attachment) => addAttachments([attachment]),
  });
  const gesture = useRecordGesture(recording);

  return (
    <>
      <ComposerAttachments attachments={attachments} onDiscard={discardAttachment} />
      <ComposerRow
        conversationId={conversationId}
        hasAttachments={attachments.length > 0}
        attachButton={<AttachImagesButton attachmentCount={attachments.length} onPick={addAttachments} />}
        recordButton={<RecordButton gesture={gesture} />}
        recordingBar={gesture.mode !== 'idle' && <RecordingBar recording={recording} gesture={gesture} />}
        onSend={(text, restoreText) =>
          sendMessages(splitDraft({ text, attachments: takeAttachments() }), restoreText)
        }
      />
    </>
  );
}
