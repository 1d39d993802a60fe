export function startReminderMonitor() {
  return () => {};
}
