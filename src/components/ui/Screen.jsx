import { createContext, useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants/layout';
import { FormScrollView } from './FormScrollView';
import { ScreenBackground } from './ScreenBackground';

/** The height above the bottom inset that the floating tab bar covers. */
export const TabBarClearanceContext = createContext(0);

/** An element that every screen shows under its header, or null. */
export const ScreenNoticeContext = createContext(null);

/** Returns the padding that keeps the end of scrolling content above the home and tab bars. */
export function useBottomPadding() {
  return useSafeAreaInsets().bottom + useContext(TabBarClearanceContext) + spacing.lg;
}

/**
 * The frame of every screen; it owns the background, the safe area and the keyboard. `header`,
 * `notice` and `footer` stay in place. An `overlay` dims and disables the content beneath it.
 * Pass `isScrollable={false}` when the child scrolls itself, as `ScreenList` does.
 */
export function Screen({
  header,
  notice,
  footer,
  overlay,
  isScrollable = true,
  scrollRef,
  children,
}) {
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const appNotice = useContext(ScreenNoticeContext);

  return (
    <View style={styles.fill}>
      <ScreenBackground />
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        {header}
        {appNotice && <View style={styles.notice}>{appNotice}</View>}
        {notice && <View style={styles.notice}>{notice}</View>}
        <View style={styles.fill}>
          <View aria-hidden={Boolean(overlay)} style={[styles.fill, overlay && styles.covered]}>
            {isScrollable ? (
              <FormScrollView
                ref={scrollRef}
                contentContainerStyle={[
                  styles.content,
                  { paddingBottom: footer ? spacing.xs : bottomPadding },
                ]}
              >
                {children}
              </FormScrollView>
            ) : (
              children
            )}
          </View>
          {overlay && <View style={StyleSheet.absoluteFill}>{overlay}</View>}
        </View>
        {footer && (
          <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  covered: { opacity: 0.35, pointerEvents: 'none' },
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, gap: spacing.md },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, gap: spacing.sm },
});
