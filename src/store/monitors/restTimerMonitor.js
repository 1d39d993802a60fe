export function startRestTimerMonitor() {
  return () => {};
}
