export function buildSampleJournal() {
  return {};
}
