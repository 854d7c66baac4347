export const FIELDS = [
  'stem',
  'answer',
  'explanation',
  'difficulty',
  'section',
  'topic',
  'pool',
  'premium',
  'passage',
] as const;
export type Field = (typeof FIELDS)[number];

const HEADINGS: Record<Field, RegExp> = {
  stem: /^((question|ques|problem)s?(text|stem|statement)?|q|stem|prompt)$/,
  answer:
    /^((correct|right)?(answers?|ans|key)(key|option|letter|index|number|no)?|(correct|right)(option|choice)?(letter|index|number|no)?)$/,
  explanation: /^((detailed|answer)?(explanation|solution)s?|rationale|working)$/,
  difficulty: /^(difficulty(level)?|level(ofdifficulty)?|lod)$/,
  section: /^(section(name)?|subject)$/,
  topic: /^(topic(id|name)?|chapter)$/,
  pool: /^(question)?pool$/,
  premium: /^(is)?(premium|paid)$/,
  passage: /^((shared|reading|set)?passage(text)?|caselet)$/,
};
const OPTION_HEADING = /^(?:answer)?(?:options?|opt|op|choices?|answer|ans|alternative)?([a-h0-8])$/;

/** Text with its case, spacing and punctuation put aside: "DI & LR" and "di-and-lr" are both "dilr". */
export const plainWord = (text: string): string =>
  text
    .toLowerCase()
    .replace(/\band\b/g, '')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');

/** A field, or an option's label: a letter or a digit. */
export type Heading = { field: Field; word: string } | { option: string };

const LONGEST_HEADING = 80;

export function headingOf(cell: string): Heading | undefined {
  // "Q#" numbers the questions; it does not hold them.
  if (cell.length > LONGEST_HEADING || cell.includes('#')) return undefined;
  // A heading may end in a hint: "Answer (A-D)".
  for (const word of [plainWord(cell), plainWord(cell.replace(/\(.*\)/s, ''))]) {
    const field = FIELDS.find((name) => HEADINGS[name].test(word));
    if (field) return { field, word };
    const option = OPTION_HEADING.exec(word)?.[1];
    if (option) return { option };
  }
  return undefined;
}
