/** A clock that runs at an offset from the system's. */
export function createFakeClock() {
  let offsetMs = 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    getMonotonicMs: () => performance.now(),
    getOffsetMs: () => offsetMs,
    setOffsetMs(value) {
      offsetMs = value;
    },
    setNow(now) {
      offsetMs = now.getTime() - Date.now();
    },
  };
}
