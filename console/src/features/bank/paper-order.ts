interface Placed {
  id: string;
  setId: string | null;
}

/** A set's questions move, and leave, as one. */
export const unitOf = ({ id, setId }: Placed): string => setId ?? id;

export const withoutUnit = <Question extends Placed>(paper: Question[], question: Placed): Question[] =>
  paper.filter((other) => unitOf(other) !== unitOf(question));

/** Moves a question, with its set, past the neighbouring question or set. */
export function moveUnit<Question extends Placed>(
  paper: Question[],
  question: Placed,
  by: -1 | 1,
): Question[] {
  const units = [...new Set(paper.map(unitOf))];
  const from = units.indexOf(unitOf(question));
  const order = units.toSpliced(from, 1).toSpliced(Math.max(0, from + by), 0, unitOf(question));
  return order.flatMap((unit) => paper.filter((other) => unitOf(other) === unit));
}
