import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Characters as a reader counts them: a family emoji or a Devanagari syllable is one. */
export const countCharacters = (text: string): number => countGraphemes(text);

// No real character needs more; this stops one letter from carrying a megabyte of accents.
const MOST_CODE_UNITS_PER_CHARACTER = 16;

export const fitsIn = (text: string, characters: number): boolean =>
  text.length <= characters ||
  (text.length <= characters * MOST_CODE_UNITS_PER_CHARACTER && countCharacters(text) <= characters);

/** 120000 as "1,20,000". */
export const groupDigits = (count: number): string => String(count).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
