import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SPACING } from '../../constants/theme';
import { useOverlayStore } from '../../context/OverlayContext';
import Button from '../ui/Button';
import Icon from '../ui/Icon';
import ListRow from '../ui/ListRow';
import Text from '../ui/Text';
import SheetFrame from './SheetFrame';

/** Shows the sheet that useOverlays opened: a menu, a confirmation or custom content. */
export default function SheetHost() {
  const { t } = useTranslation();
  const store = useOverlayStore();
  const sheet = useStore(store, (state) => state.sheet);

  // Acts once, and only on this sheet: a late or repeated call must not close the next one.
  const closeSheetThen = useCallback(
    (callback) => {
      if (store.getState().sheet !== sheet) return;
      store.setState({ sheet: null });
      callback?.();
    },
    [store, sheet],
  );
  const dismissSheet = useCallback(() => closeSheetThen(sheet.onDismiss), [closeSheetThen, sheet]);

  if (!sheet) return null;
  const { key, title, message, actions, confirmation, renderContent } = sheet;

  return (
    <SheetFrame key={key} title={title} onDismiss={dismissSheet}>
      {message ? (
        <Text color="secondary" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {actions?.map(({ label, icon, description, isDestructive, isSelected, onPress }, index) => (
        <ListRow
          key={index}
          {...{ label, icon, description, isDestructive }}
          aria-selected={isSelected}
          trailing={isSelected ? <Icon name="checkmark" color="primary" /> : null}
          onPress={() => closeSheetThen(onPress)}
          style={styles.content}
        />
      ))}
      {confirmation && (
        <View style={[styles.content, styles.buttons]}>
          <Button
            label={confirmation.confirmLabel}
            variant={confirmation.isDestructive ? 'danger' : 'primary'}
            onPress={() => closeSheetThen(confirmation.onConfirm)}
          />
          <Button label={t('common.cancel')} variant="secondary" onPress={dismissSheet} />
        </View>
      )}
      {renderContent && <View style={styles.content}>{renderContent({ closeSheet: dismissSheet })}</View>}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.md },
  content: { paddingHorizontal: SPACING.xl },
  buttons: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
