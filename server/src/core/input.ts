import { firstProblem } from '@mba/domain/api/common';
import type { z } from 'zod';
import { Refusal } from './refusal';

/** A part of a request as its schema reads it, or why it is refused. */
export function checked<Value>(schema: z.ZodType<Value>, given: unknown): Value | Refusal {
  const result = schema.safeParse(given);
  return result.success ? result.data : new Refusal('invalid', firstProblem(result.error));
}

/** The same for a body, from its JSON text. An empty one is null. */
export function checkedBody<Value>(schema: z.ZodType<Value>, text: string | null): Value | Refusal {
  let given: unknown;
  try {
    given = text ? JSON.parse(text) : null;
  } catch {
    return new Refusal('invalid', 'The request body is not valid JSON.');
  }
  return checked(schema, given);
}
