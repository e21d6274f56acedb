import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useMember } from '../../context/AccountContext';
import { useLocale } from '../../context/LocaleContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { canAccess } from '../../functions/shared/entitlement';
import { useOverlays } from '../../hooks/useOverlays';
import ErrorText from '../ui/ErrorText';
import Icon from '../ui/Icon';
import ProTag from '../ui/ProTag';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const DEFAULT_SPACE_ICON = 'albums-outline';
const SPACE_ICONS_BY_SLUG = {
  foundations: 'shapes-outline',
  communication: 'chatbubbles-outline',
  typography: 'text-outline',
  colour: 'color-palette-outline',
  layout: 'grid-outline',
  branding: 'pricetag-outline',
  'ui-ux': 'phone-portrait-outline',
  ai: 'sparkles-outline',
};

/** Chooses the space of a new post. A space that needs Pro opens the paywall instead. */
export default function SpaceField({ spaces, space, error, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const member = useMember();
  const { getLocalizedText } = useLocale();
  const { showActions } = useOverlays();
  const valueText = space ? getLocalizedText(space, 'name') : t('posts.compose.chooseSpace');

  function createSpaceAction(option) {
    const isAccessible = canAccess(member, option);
    return {
      label: getLocalizedText(option, 'name'),
      icon: isAccessible ? (SPACE_ICONS_BY_SLUG[option.slug] ?? DEFAULT_SPACE_ICON) : 'lock-closed',
      description: isAccessible ? undefined : t('posts.card.locked'),
      isSelected: option.id === space?.id,
      onPress: () => (isAccessible ? onChange(option.id) : navigation.navigate('Paywall')),
    };
  }

  return (
    <View style={styles.field}>
      <Touchable
        label={t('posts.compose.space')}
        aria-valuetext={valueText}
        onPress={() =>
          showActions({ title: t('posts.compose.chooseSpace'), actions: spaces.map(createSpaceAction) })
        }
        style={[styles.frame, error && styles.invalid]}
      >
        <Text color="secondary">{t('posts.compose.space')}</Text>
        <Text variant="label" color={space ? 'text' : 'primary'} align="end" style={styles.value}>
          {valueText}
        </Text>
        {space && !canAccess(member, space) && <ProTag />}
        <Icon name="chevron-down" size={18} color="muted" />
      </Touchable>
      <ErrorText>{error}</ErrorText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 50,
    paddingHorizontal: SPACING.md + 2,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  invalid: { borderColor: colors.danger },
  value: { flex: 1 },
}));
