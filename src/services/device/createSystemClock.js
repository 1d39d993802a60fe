/** The app's only source of the current time. */
export function createSystemClock() {
  return { getNow: () => new Date() };
}
