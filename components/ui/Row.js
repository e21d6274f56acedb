import { View } from 'react-native';

import { SPACING } from '../../constants/theme';

/** Centres its children on one line. `gap` is a key of SPACING. */
export default function Row({ gap = 'sm', isSpread = false, isWrapping = false, style, ...props }) {
  return (
    <View
      style={[
        {
          flexDirection: 'row',
          alignItems: 'center',
          columnGap: SPACING[gap],
          justifyContent: isSpread ? 'space-between' : 'flex-start',
          flexWrap: isWrapping ? 'wrap' : 'nowrap',
        },
        style,
      ]}
      {...props}
    />
  );
}
