export function PhaseGuidance() {
  return null;
}
