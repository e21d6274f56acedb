import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import HeaderSurface from './HeaderSurface';
import IconButton from './IconButton';
import NameText from './NameText';
import Row from './Row';

/** `title` is a string or an element. `isModal` shows a cross; `onBack={null}` shows no button. */
export default function ScreenHeader({
  title,
  actions,
  isModal = false,
  isCurved = false,
  onBack,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <HeaderSurface isCurved={isCurved}>
      <Row gap="xs" style={[styles.bar, onBack === null && styles.barWithoutBack]}>
        {onBack !== null && (
          <IconButton
            icon={isModal ? 'close' : 'chevron-back'}
            label={isModal ? t('common.close') : t('common.back')}
            onPress={onBack ?? navigation.goBack}
          />
        )}
        <View style={styles.title}>
          {typeof title === 'string' ? (
            <NameText role="heading" variant="heading" maxFontSizeMultiplier={1.7}>
              {title}
            </NameText>
          ) : (
            title
          )}
        </View>
        {actions}
      </Row>
      {children}
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, paddingStart: SPACING.xs, paddingEnd: SPACING.md },
  barWithoutBack: { paddingStart: SPACING.lg },
  title: { flex: 1 },
});
