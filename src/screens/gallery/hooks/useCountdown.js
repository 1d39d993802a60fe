import { useCallback, useEffect, useEffectEvent, useState } from 'react';

const TICK_INTERVAL_MS = 1000;

/** Calls `onEnd` when a countdown reaches zero. `remainingSeconds` is null while none runs. */
export function useCountdown(onEnd) {
  const [remainingSeconds, setRemainingSeconds] = useState(null);
  const cancelCountdown = useCallback(() => setRemainingSeconds(null), []);

  const handleTick = useEffectEvent(() => {
    if (remainingSeconds > 1) {
      setRemainingSeconds(remainingSeconds - 1);
    } else {
      cancelCountdown();
      onEnd();
    }
  });

  useEffect(() => {
    if (remainingSeconds === null) {
      return undefined;
    }
    const timeoutId = setTimeout(() => handleTick(), TICK_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [remainingSeconds]);

  return { remainingSeconds, startCountdown: setRemainingSeconds, cancelCountdown };
}
