export function createWorkoutActions() {
  return {};
}
