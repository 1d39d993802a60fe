import { useEffect } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../constants/layout';
import { clampNumber } from '../domain/numbers';

/** Returns a shared value that moves from 0 to `fraction`, at once under reduced motion. */
export function useAnimatedProgress(fraction) {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(clampNumber(fraction, 0, 1), { duration: ANIMATION_DURATION_MS }));
  }, [fraction, progress]);

  return progress;
}
