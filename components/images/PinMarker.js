import { FLOATING_SHADOW } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import Icon from '../ui/Icon';
import Rhombus from '../ui/Rhombus';
import Text from '../ui/Text';

/** A numbered pin. Without a `number` it is the pin that is being placed. `isOnImage` adds an outline. */
export default function PinMarker({ number, isOnImage = false, isSelected = false }) {
  const styles = useStyles();
  const contentColor = isOnImage ? 'onPin' : 'onAccent';

  return (
    <Rhombus
      size={isSelected ? 40 : 30}
      color={isOnImage ? 'pin' : 'accent'}
      shapeStyle={isOnImage && styles.onImage}
    >
      {number ? (
        <Text variant="label" weight="bold" color={contentColor} allowFontScaling={false}>
          {number}
        </Text>
      ) : (
        <Icon name="add" size={18} color={contentColor} />
      )}
    </Rhombus>
  );
}

const useStyles = createThemedStyles((colors) => ({
  onImage: { borderWidth: 2, borderColor: colors.onMedia, boxShadow: FLOATING_SHADOW },
}));
