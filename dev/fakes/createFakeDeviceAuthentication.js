/** Answers every prompt with its mode. */
export function createFakeDeviceAuthentication() {
  let result = 'succeeded';
  let promptCount = 0;
  return {
    async authenticateUser() {
      promptCount += 1;
      return result;
    },
    getPromptCount: () => promptCount,
    modes: ['succeeded', 'failed', 'noPasscode'],
    setMode(mode) {
      result = mode;
    },
  };
}
