import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useOverlays } from '../../hooks/useOverlays';
import { openWebLink } from '../../services/device/openWebLink';
import { isolateText } from '../../utils/bidi';
import { splitLinks } from '../../utils/chat/links';
import TextSpan from '../ui/TextSpan';
import UserText from '../ui/UserText';

/** The text or caption of a message, in its own direction, with its links. */
export default function MessageText({ text, isOwn, onLongPress }) {
  const { showError } = useOverlays();

  function renderLinks(displayText) {
    return splitLinks(displayText).map((part, index) =>
      part.url ? (
        <TextSpan
          key={index}
          role="link"
          color={isOwn ? undefined : 'primary'}
          onPress={() => openWebLink(part.url).catch(showError)}
          onLongPress={onLongPress}
          style={styles.link}
        >
          {isolateText(part.text)}
        </TextSpan>
      ) : (
        part.text
      ),
    );
  }

  return (
    <UserText color={isOwn ? 'onPrimary' : 'text'} renderText={renderLinks} containerStyle={styles.text}>
      {text}
    </UserText>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  link: { textDecorationLine: 'underline' },
});
