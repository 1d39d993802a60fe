export function ActiveWorkoutCard() {
  return null;
}
