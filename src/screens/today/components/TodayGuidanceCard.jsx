export function TodayGuidanceCard() {
  return null;
}
