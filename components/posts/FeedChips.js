import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../context/ThemeContext';
import { useSpaces } from '../../hooks/posts/useSpaces';
import Chip from '../ui/Chip';
import ChipRow from '../ui/ChipRow';
import SpaceChips from './SpaceChips';

const FEED_NAMES = ['all', 'following', 'needsCritique'];

/** The three feeds of Home, then the spaces. */
export default function FeedChips({ feedName, onFeedChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasSpaces = useSpaces().data?.length > 0;

  return (
    <ChipRow>
      {FEED_NAMES.map((name) => (
        <Chip
          key={name}
          label={t(`posts.feeds.${name}`)}
          isSelected={name === feedName}
          onPress={() => onFeedChange(name)}
        />
      ))}
      {hasSpaces && <View style={styles.divider} />}
      <SpaceChips />
    </ChipRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divider: { width: 1, height: 20, alignSelf: 'center', backgroundColor: colors.border },
}));
