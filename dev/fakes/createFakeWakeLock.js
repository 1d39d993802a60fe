export function createFakeWakeLock() {
  return {};
}
