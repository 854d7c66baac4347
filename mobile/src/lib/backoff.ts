const FIRST_MS = 1_000;
/** Short enough for many tries inside a submission's five minutes of grace. */
const LONGEST_MS = 20_000;

/** The wait after the nth failure in a row. The jitter keeps a hall of phones from returning together. */
export function backoffMs(failures: number): number {
  const ceiling = Math.min(LONGEST_MS, FIRST_MS * 2 ** (failures - 1));
  return ceiling / 2 + (Math.random() * ceiling) / 2;
}
