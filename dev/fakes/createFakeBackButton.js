export function createFakeBackButton() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    pressBack: () => [...listeners].at(-1)?.(),
  };
}
