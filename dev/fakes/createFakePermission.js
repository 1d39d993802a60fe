/** A permission that is granted on request, unless its mode is `denied`. */
export function createFakePermission() {
  let permission = 'undetermined';
  let grantListener = null;
  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') {
        permission = 'granted';
        grantListener?.();
      }
      return permission;
    },
    setGrantListener(listener) {
      grantListener = listener;
    },
    modes: ['undetermined', 'granted', 'denied'],
    setMode(mode) {
      permission = mode;
    },
  };
}
