export function createMealActions() {
  return {};
}
