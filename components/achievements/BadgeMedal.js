import Ionicons from '@expo/vector-icons/Ionicons';

import Icon from '../ui/Icon';
import Rhombus from '../ui/Rhombus';

const DEFAULT_ICON = 'ribbon';

/** Gold once earned, and dashed until then. Staff type `icon`, so an unknown name gets the default. */
export default function BadgeMedal({ icon, isEarned, size = 56 }) {
  return (
    <Rhombus size={size} variant={isEarned ? 'gold' : 'dashed'} color="muted">
      <Icon
        name={Object.hasOwn(Ionicons.glyphMap, icon) ? icon : DEFAULT_ICON}
        size={size * 0.38}
        color={isEarned ? 'onProGradient' : 'muted'}
      />
    </Rhombus>
  );
}
