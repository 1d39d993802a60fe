/** A permission that is granted on request, unless its mode is `denied`. */
export function createFakePermission() {
  let permission = 'undetermined';
  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') {
        permission = 'granted';
      }
      return permission;
    },
    modes: ['undetermined', 'granted', 'denied'],
    setMode(mode) {
      permission = mode;
    },
  };
}
