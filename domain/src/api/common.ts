import { z } from 'zod';
import { fitsIn, groupDigits } from '../characters';
import { SECTIONS } from '../exams';

export const id = z.string().regex(/^[\w-]{1,64}$/, 'That is not an id.');
export const uuid = z.guid('That is not an id.').toLowerCase();
export const byId = z.object({ id });
export const byUuid = z.object({ id: uuid });

export const isoTime = z.iso.datetime({
  offset: true,
  error: 'Give a time such as 2027-01-06T20:00:00+05:30.',
});
export const section = z.enum(SECTIONS);

const AN_OPTION = 'An option index is a whole number from 0 to 3.';
export const optionIndex = z.int(AN_OPTION).min(0, AN_OPTION).max(3, AN_OPTION);

// PostgreSQL cannot store a NUL or half of a surrogate pair.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000\uD800-\uDFFF]/u;

/** Text that somebody typed, kept as it is. `name` starts each message: "The title". */
export const optionalText = (name: string, most: number) =>
  z
    .string(`${name} must be text.`)
    .refine((text) => fitsIn(text, most), {
      error: `${name} can have at most ${groupDigits(most)} characters.`,
      abort: true,
    })
    .refine((text) => !UNSTORABLE.test(text), `${name} holds a character that is not text.`);

export const requiredText = (name: string, most: number) =>
  optionalText(name, most).refine((text) => /[^\s\p{Cf}]/u.test(text), `${name} cannot be empty.`);

/** A path that the server gave for an uploaded image. */
export const imageUrl = z
  .string()
  .regex(/^\/images\/[\w-]{1,64}$/, 'Upload the image first, and use its address.');

/** Two whole numbers, which say where the last page ended. */
export const cursor = z
  .string()
  .regex(/^\d{1,15}(_\d{1,15})?$/, 'Use the `next` of an earlier page as the cursor.');
export const paged = z.object({ cursor: cursor.optional() });

export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next: z.string().optional() });

export const done = z.object({ ok: z.literal(true) });
export const failure = z.object({ message: z.string() });

/** The first thing wrong, in words. Our own messages are sentences; zod's are not, and need the field's name. */
export function firstProblem({ issues: [issue] }: z.ZodError): string {
  if (!issue) return 'That is not valid.';
  if (issue.message.endsWith('.')) return issue.message;
  return `${issue.path.join('.').slice(0, 100) || 'The request'}: ${issue.message}.`;
}
