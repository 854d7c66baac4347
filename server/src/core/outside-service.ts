import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { StartError } from '../db/database';
import { type Environment, readEnvironment } from './settings';

/** Two calls in a row still answer before the app gives up on its own request. */
const TIMEOUT_MS = 6000;

/** A service's settings: null when none is set, and a stop that names the rest when only some are. */
export function readServiceSettings<Shape extends z.ZodRawShape>(
  environment: Environment,
  service: string,
  shape: Shape,
) {
  const names = Object.keys(shape);
  const lacking = names.filter((name) => !environment[name]?.trim());
  if (lacking.length === names.length) return null;
  if (lacking.length > 0) throw new StartError(`${service} is partly set up. Set ${lacking.join(', ')} too.`);
  return readEnvironment(environment, shape);
}

export const serviceAddress = z
  .url({ protocol: /^https?$/, error: 'give an address that starts with https://.' })
  .transform((address) => address.replace(/\/$/, ''));

/** A setting that names a file. `parse` throws if the file does not hold what `holding` says. */
export const fileSetting = <Value>(holding: string, parse: (content: Buffer) => Value) =>
  z.string().transform((path, context) => {
    try {
      return parse(readFileSync(path.trim()));
    } catch {
      context.addIssue(`${path} is not a readable file with ${holding}.`);
      return z.NEVER;
    }
  });

export const appleKeyFile = fileSetting('a .p8 key from Apple', (content) => {
  const key = createPrivateKey(content);
  if (key.asymmetricKeyDetails?.namedCurve !== 'prime256v1') throw new Error('Not an ES256 key');
  return key;
});

export const callService = (url: string, request: RequestInit = {}): Promise<Response> =>
  fetch(url, { ...request, redirect: 'error', signal: AbortSignal.timeout(TIMEOUT_MS) });

/** Posts a form, as OAuth asks, and rejects unless it is accepted. */
export async function postForm(url: string, fields: Record<string, string>): Promise<Response> {
  const response = await callService(url, { method: 'POST', body: new URLSearchParams(fields) });
  if (!response.ok) throw new Error(`${url} answered ${response.status}`);
  return response;
}
