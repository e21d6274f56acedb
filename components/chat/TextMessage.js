import MessageBubble from './MessageBubble';
import MessageText from './MessageText';

export default function TextMessage(props) {
  return (
    <MessageBubble {...props}>
      {(showMenu) => <MessageText text={props.message.text} isOwn={props.isOwn} onLongPress={showMenu} />}
    </MessageBubble>
  );
}
