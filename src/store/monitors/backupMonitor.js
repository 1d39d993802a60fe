export function startBackupMonitor() {
  return () => {};
}
