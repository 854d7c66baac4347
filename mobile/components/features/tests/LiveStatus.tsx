/** A full-width strip in Home's header, under the greeting: the day's live test. */
export function LiveStatus() {
  return null;
}
