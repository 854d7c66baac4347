import type { z } from 'zod';

/** What the text holds, or null when it is missing, is not JSON or does not fit the schema. */
export function parseJson<Value>(schema: z.ZodType<Value>, text: string | null): Value | null {
  if (text === null) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
