export function buildSampleMeals() {
  return {};
}
