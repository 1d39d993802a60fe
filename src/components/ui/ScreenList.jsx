import { FlashList } from '@shopify/flash-list';
import { Keyboard, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { useBottomPadding } from './Screen';

// With the default, an item inserted at the top would be added above the visible area.
const CONTENT_POSITION_OPTIONS = { disabled: true };

/** A FlashList with a screen's padding. `header` scrolls with it and spaces its cards. */
export function ScreenList({ header, ...props }) {
  const paddingBottom = useBottomPadding();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
