export function createFakeScreenReader() {
  const announcements = [];
  const focusedElements = [];
  return {
    announceMessage: (message) => announcements.push(message),
    moveFocus: (element) => focusedElements.push(element),
    getMessageTimeout: async (timeoutMs) => timeoutMs,
    announcements,
    focusedElements,
  };
}
