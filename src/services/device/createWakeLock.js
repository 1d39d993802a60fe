export function createWakeLock() {
  return {};
}
