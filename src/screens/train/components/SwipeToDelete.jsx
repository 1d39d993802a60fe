import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../../components/ui';
import { radii, spacing } from '../../../constants/layout';
import { usePalette } from '../../../hooks/usePalette';

const ACTION_WIDTH = 88;

/** Calls `onDelete` after a swipe to the left. Offer a button too, for screen readers. */
export function SwipeToDelete({ isDisabled, onDelete, children }) {
  const palette = usePalette();

  function renderAction() {
    return (
      <View aria-hidden style={[styles.action, { backgroundColor: palette.danger }]}>
        <Icon name="trash" color="onPrimary" />
      </View>
    );
  }

  return (
    <Swipeable
      enabled={!isDisabled}
      rightThreshold={ACTION_WIDTH}
      renderRightActions={renderAction}
      onSwipeableOpen={onDelete}
      childrenContainerStyle={{ backgroundColor: palette.card }}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    width: ACTION_WIDTH,
    marginLeft: spacing.sm,
    borderRadius: radii.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
