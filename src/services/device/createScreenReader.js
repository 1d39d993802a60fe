import { AccessibilityInfo } from 'react-native';

// A screen reader reaches a message's button only after every element before it.
const SCREEN_READER_TIMEOUT_MS = 30_000;

/** VoiceOver and TalkBack. While they are off, `announceMessage` and `moveFocus` do nothing. */
export function createScreenReader() {
  return {
    /** Speaks `message` after the current speech. */
    announceMessage: (message) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),

    moveFocus: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),

    /** Extends `timeoutMs` for a screen reader and for Android's "Time to take action". */
    async getMessageTimeout(timeoutMs) {
      const isEnabled = await AccessibilityInfo.isScreenReaderEnabled();
      return AccessibilityInfo.getRecommendedTimeoutMillis(
        isEnabled ? Math.max(timeoutMs, SCREEN_READER_TIMEOUT_MS) : timeoutMs,
      );
    },
  };
}
