export function createFakeWakeLock() {
  let isHeld = false;
  return {
    async acquireLock() {
      isHeld = true;
    },
    async releaseLock() {
      isHeld = false;
    },
    isLockHeld: () => isHeld,
  };
}
