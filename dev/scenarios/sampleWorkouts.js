export function buildSampleWorkouts() {
  return {};
}
