/** The app's only source of the current time. */
export function createSystemClock() {
  return {
    getNow: () => new Date(),
    /** Unaffected by the phone's date setting, but may pause while the phone sleeps. */
    getMonotonicMs: () => performance.now(),
  };
}
