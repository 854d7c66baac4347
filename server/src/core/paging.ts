export const cursorParts = (cursor?: string): number[] => cursor?.split('_').map(Number) ?? [];

/** A page from a query that asked for `size + 1` rows: the extra row only shows that there is a next page. */
export function pageOf<Row>(rows: Row[], size: number, placeOf: (row: Row) => number[]) {
  const items = rows.slice(0, size);
  const last = items.at(-1);
  return { items, next: rows.length > size && last ? placeOf(last).join('_') : undefined };
}
