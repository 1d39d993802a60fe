import { createContext, useCallback, useEffect, useImperativeHandle, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';
import { spacing } from '../../constants/layout';

// Leaves room for the field's error or hint.
const INPUT_BOTTOM_MARGIN = spacing.xxxl;

/** `revealFocusedInput()` of the enclosing `FormScrollView`, for an input that grows. */
export const RevealInputContext = createContext(undefined);

/**
 * A ScrollView that keeps its focused input visible while the keyboard is open. An enclosing
 * KeyboardAvoidingView only shrinks it, which on iOS leaves the input below its lower edge.
 */
export function FormScrollView({ ref, ...props }) {
  const scrollViewRef = useRef(null);
  const viewportRef = useRef({ top: 0, height: 0 });
  useImperativeHandle(ref, () => scrollViewRef.current, []);

  const revealFocusedInput = useCallback(() => {
    if (!Keyboard.isVisible()) {
      return;
    }
    const scrollView = scrollViewRef.current;
    const input = TextInput.State.currentlyFocusedInput();
    // The callback does not run for an input outside this scroll view.
    input?.measureLayout(scrollView.getInnerViewRef(), (_left, top, _width, height) => {
      const minOffset = top + height + INPUT_BOTTOM_MARGIN - viewportRef.current.height;
      if (minOffset > viewportRef.current.top) {
        scrollView.scrollTo({ y: minOffset });
      }
    });
  }, []);

  // `keyboardDidShow` follows the layout change on iOS and precedes it on Android.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, [revealFocusedInput]);

  function handleLayout({ nativeEvent: { layout } }) {
    const hasShrunk = layout.height < viewportRef.current.height;
    viewportRef.current.height = layout.height;
    if (hasShrunk) {
      revealFocusedInput();
    }
  }

  function handleScroll({ nativeEvent: { contentOffset } }) {
    viewportRef.current.top = contentOffset.y;
  }

  return (
    <RevealInputContext value={revealFocusedInput}>
      <ScrollView
        ref={scrollViewRef}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onLayout={handleLayout}
        onScroll={handleScroll}
        {...props}
      />
    </RevealInputContext>
  );
}
