import { AccessibilityInfo } from 'react-native';
import { createScreenReader } from './createScreenReader';

describe('createScreenReader', () => {
  it('queues an announcement', () => {
    createScreenReader().announceMessage('Saved');

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Saved', {
      queue: true,
    });
  });

  it('sends a focus event to the element', () => {
    createScreenReader().moveFocus('element');

    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith('element', 'focus');
  });

  it.each([
    { isEnabled: false, systemTimeoutMs: 0, expectedMs: 4000 },
    { isEnabled: true, systemTimeoutMs: 0, expectedMs: 30_000 },
    { isEnabled: false, systemTimeoutMs: 60_000, expectedMs: 60_000 },
  ])(
    'returns $expectedMs ms for isEnabled $isEnabled and a system timeout of $systemTimeoutMs ms',
    async ({ isEnabled, systemTimeoutMs, expectedMs }) => {
      AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isEnabled);
      AccessibilityInfo.getRecommendedTimeoutMillis.mockImplementation(async (timeoutMs) =>
        Math.max(timeoutMs, systemTimeoutMs),
      );

      expect(await createScreenReader().getMessageTimeout(4000)).toBe(expectedMs);
    },
  );
});
