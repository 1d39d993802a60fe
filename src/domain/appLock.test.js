import { hasLockTimeoutElapsed } from './appLock';

describe('hasLockTimeoutElapsed', () => {
  it.each([
    ['just under a minute', { wallMs: 59_999, monotonicMs: 59_999 }, false],
    ['a minute', { wallMs: 60_000, monotonicMs: 60_000 }, true],
    ['a minute with the monotonic clock paused', { wallMs: 60_000, monotonicMs: 2000 }, true],
    ['a wall clock set to before the start', { wallMs: -1, monotonicMs: 2000 }, true],
    ['a wall clock set back into the timeout', { wallMs: 30_000, monotonicMs: 60_000 }, true],
  ])('after %s (%j), returns %s', (_description, end, expected) => {
    expect(hasLockTimeoutElapsed({ wallMs: 0, monotonicMs: 0 }, end)).toBe(expected);
  });
});
