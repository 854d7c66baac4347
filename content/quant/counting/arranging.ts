// Listings that the counting checks filter.
import { distinct } from '../equations/solving';

/** Every different word made from all of the letters. */
export function anagrams(letters: string): string[] {
  if (letters.length <= 1) return [letters];
  return distinct([...letters]).flatMap((first) =>
    anagrams(letters.replace(first, '')).map((rest) => first + rest),
  );
}

/** Every different seating at a round table, with the first letter fixed and written at both ends. */
export const seatings = (letters: string): string[] =>
  anagrams(letters.slice(1)).map((rest) => letters.charAt(0) + rest + letters.charAt(0));
