import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '../../constants/layout';
import { usePalette } from '../../hooks/usePalette';
import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { OverlayTitle } from './OverlayTitle';
import { Row } from './Row';

const DISMISS_DISTANCE = 80;

function SheetPanel({ title, subtitle, footer, onClose, children }) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(useWindowDimensions().height);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withSpring(0));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) =>
      translationY > DISMISS_DISTANCE ? onClose() : offset.set(withSpring(0)),
    );

  const panelStyle = {
    backgroundColor: palette.card,
    marginTop: insets.top + spacing.xxl,
    paddingBottom: insets.bottom,
  };

  return (
    <Animated.View role="dialog" aria-modal style={[styles.panel, panelStyle, animatedStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.header}>
          <View style={[styles.handle, { backgroundColor: palette.border }]} />
          <Row>
            <View style={styles.titles}>
              <OverlayTitle numberOfLines={2}>{title}</OverlayTitle>
              {subtitle && (
                <AppText variant="caption" color="muted">
                  {subtitle}
                </AppText>
              )}
            </View>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
        </View>
      </GestureDetector>
      <FormScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </FormScrollView>
      {footer && <View style={styles.content}>{footer}</View>}
    </Animated.View>
  );
}

/**
 * A sheet that is open while mounted. Keep the state of a text field in a component inside the
 * sheet: props reach the sheet one render late, which would move the cursor.
 */
export function BottomSheet(props) {
  return (
    <Overlay onClose={props.onClose} style={styles.overlay}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  panel: { flexShrink: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, gap: spacing.xs },
  handle: { width: 36, height: 5, borderRadius: radii.pill, alignSelf: 'center' },
  titles: { flex: 1 },
  content: { padding: spacing.lg, paddingTop: spacing.sm, gap: spacing.md },
});
