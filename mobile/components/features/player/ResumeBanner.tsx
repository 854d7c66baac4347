/** A full-width strip in Home's header while a test is running. */
export function ResumeBanner() {
  return null;
}
