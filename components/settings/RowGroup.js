import { Children } from 'react';
import { View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import Card from '../ui/Card';
import SectionTitle from '../ui/SectionTitle';

/** A card of rows with a hairline between them, under an optional `title`. */
export default function RowGroup({ title, children }) {
  const styles = useStyles();

  return (
    <View>
      {title ? (
        <SectionTitle variant="label" color="muted" style={styles.title}>
          {title}
        </SectionTitle>
      ) : null}
      <Card>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && styles.separated}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  title: { padding: SPACING.xs },
  separated: { borderTopWidth: 1, borderTopColor: colors.border },
}));
