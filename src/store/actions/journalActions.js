export function createJournalActions() {
  return {};
}
