import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { getMessageImages } from '../../functions/shared/messages';
import { useOverlays } from '../../hooks/useOverlays';
import Artwork from '../ui/Artwork';
import MessageBubble from './MessageBubble';
import MessageText from './MessageText';

const FRAME_WIDTH = 3;
// A very tall or wide image is cropped here, and whole in the viewer.
const MIN_ASPECT_RATIO = 0.7;
const MAX_ASPECT_RATIO = 2.4;

export default function ImageMessage(props) {
  const { message, isOwn } = props;
  const { t } = useTranslation();
  const { showImages } = useOverlays();
  const images = getMessageImages(message);
  const [{ thumbUrl, blurhash, width, height }] = images;
  const aspectRatio = Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);

  return (
    <MessageBubble
      {...props}
      label={message.text ? t('chat.imageWithCaption', { caption: message.text }) : t('chat.image')}
      onPress={() => showImages(images)}
      style={styles.bubble}
    >
      {(showMenu) => (
        <>
          <Artwork
            url={thumbUrl}
            blurhash={blurhash}
            contentPosition="top"
            style={[styles.image, { aspectRatio }]}
          />
          {message.text && <MessageText text={message.text} isOwn={isOwn} onLongPress={showMenu} />}
        </>
      )}
    </MessageBubble>
  );
}

const styles = StyleSheet.create({
  bubble: { width: 248, padding: FRAME_WIDTH },
  image: { width: '100%', borderRadius: RADIUS.card - FRAME_WIDTH - 1 },
});
