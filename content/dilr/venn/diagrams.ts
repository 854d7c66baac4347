import { sum } from '../../src/checking';

/** The head count of each region. A region is named by the letters of its sets, such as "ab"; "" is outside them all. */
type Diagram = Record<string, number>;
type Group = (region: string) => boolean;

export const everyone: Group = () => true;
export const inAll =
  (sets: string): Group =>
  (region) =>
    [...sets].every((set) => region.includes(set));
export const inExactly =
  (count: number): Group =>
  (region) =>
    region.length === count;
export const inAtLeast =
  (count: number): Group =>
  (region) =>
    region.length >= count;

export const size = (diagram: Diagram, group: Group) =>
  sum(Object.entries(diagram).map(([region, count]) => (group(region) ? count : 0)));

/** Every way to fill the regions with whole numbers so that each group has its given size. */
export function diagrams(sets: string, facts: [Group, number][]): Diagram[] {
  const regions = [...sets]
    .reduce((names, set) => names.flatMap((name) => [name, name + set]), [''])
    .sort((a, b) => b.length - a.length);
  const tallies = facts.map(([group, left]) => ({ group, left, last: regions.findLast(group) }));
  const steps = regions.map((region) => ({ region, open: tallies.filter(({ group }) => group(region)) }));
  const found: Diagram[] = [];
  const diagram: Diagram = {};

  function fill(at: number) {
    const step = steps[at];
    if (!step) {
      found.push({ ...diagram });
      return;
    }
    let least = 0;
    let most = Infinity;
    for (const { left, last } of step.open) {
      most = Math.min(most, left);
      if (last === step.region) least = Math.max(least, left);
    }
    for (let count = least; count <= most; count++) {
      diagram[step.region] = count;
      for (const tally of step.open) tally.left -= count;
      fill(at + 1);
      for (const tally of step.open) tally.left += count;
    }
  }

  fill(0);
  return found;
}
