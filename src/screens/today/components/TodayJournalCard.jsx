export function TodayJournalCard() {
  return null;
}
