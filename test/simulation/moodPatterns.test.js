import { countDetections, countFalsePositives } from './simulateMoodPatterns';

const IRREGULAR = { lengthRange: [23, 38] };
const SKIPPED = { skipProbability: 0.3 };

describe('the pattern rule on 1,000 simulated users', () => {
  it('states a pattern for at most 10% of those who have none', () => {
    expect(countFalsePositives({ seed: 20270109 })).toBeLessThanOrEqual(100);
  });

  it('finds a phase that is 1 point lower for at least 75%', () => {
    expect(countDetections({ seed: 20270109 })).toBeGreaterThanOrEqual(750);
  });

  // These are the figures of docs/patterns.md.
  it.each([
    ['six 28-day cycles', 9, 947, { seed: 731942 }],
    ['irregular cycles', 8, 947, { seed: 4410077, ...IRREGULAR }],
    ['skipped days', 8, 802, { seed: 6620391, ...SKIPPED }],
    ['irregular cycles and skipped days', 9, 805, { seed: 1837465, ...IRREGULAR, ...SKIPPED }],
    ['autocorrelated noise', 46, 812, { seed: 7093218, autocorrelation: 0.4 }],
    ['three cycles', 5, 548, { seed: 3351209, cycleCount: 3 }],
  ])(
    'with %s gives %i false positives and %i detections',
    (_description, falsePositiveCount, detectionCount, options) => {
      expect(countFalsePositives(options)).toBe(falsePositiveCount);
      expect(countDetections(options)).toBe(detectionCount);
    },
  );
});
