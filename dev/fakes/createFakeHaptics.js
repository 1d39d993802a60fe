export function createFakeHaptics() {
  const playedPatterns = [];
  return {
    playSelection: () => playedPatterns.push('selection'),
    playSuccess: () => playedPatterns.push('success'),
    playAlert: () => playedPatterns.push('alert'),
    playedPatterns,
  };
}
