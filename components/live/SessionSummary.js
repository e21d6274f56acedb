import { StyleSheet, View } from 'react-native';

import { useProfile } from '../../hooks/useProfile';
import { isolateText } from '../../utils/bidi';
import Text from '../ui/Text';

/** A session's title over a caption: `detail`, then the host's name. */
export default function SessionSummary({ session, detail, titleVariant = 'heading' }) {
  const host = useProfile(session.hostId);

  return (
    <View style={styles.summary}>
      <Text variant={titleVariant} numberOfLines={2}>
        {isolateText(session.title)}
      </Text>
      <Text variant="caption" color="muted" numberOfLines={2}>
        {host ? `${detail} · ${isolateText(host.displayName)}` : detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
});
