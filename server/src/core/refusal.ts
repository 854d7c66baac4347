export type RefusalKind =
  'invalid' | 'signedOut' | 'forbidden' | 'missing' | 'conflict' | 'tooLarge' | 'tooOften' | 'unavailable';

/** A service's "no", in words that the user can act on. The HTTP layer turns the kind into a status. */
export class Refusal extends Error {
  constructor(
    readonly kind: RefusalKind,
    message: string,
  ) {
    super(message);
  }
}

/** The row, or a refusal that names what is missing: `found(row, 'test')`. */
export function found<Row>(row: Row | null | undefined, thing: string): Row {
  if (row === undefined || row === null) throw new Refusal('missing', `There is no such ${thing}.`);
  return row;
}
