import type * as z from 'zod';
import { escapeHtml } from '../escape';
import type { PictureKind } from '../syntax';
import { chartHtml } from './chart';
import { figureHtml } from './figure';
import { chartSchema, figureSchema } from './schemas';

function read<Shape>(schema: z.ZodType<Shape>, json: string): Shape {
  if (!json.trim()) throw new Error('it needs JSON and then a closing line of three backticks');
  const parsed = schema.safeParse(JSON.parse(json));
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map(({ path, message }) =>
    path.length > 0 ? `${path.join('.')}: ${message}` : message,
  );
  throw new Error(faults.join('; '));
}

/** A bad block comes back as its source, and its fault is added to `problems`. */
export function pictureHtml(kind: PictureKind, json: string, source: string, problems: string[]): string {
  try {
    const drawing =
      kind === 'chart' ? chartHtml(read(chartSchema, json)) : figureHtml(read(figureSchema, json));
    return `<figure class="picture ${kind}">${drawing}</figure>`;
  } catch (error) {
    problems.push(`The ${kind} cannot be drawn: ${error instanceof Error ? error.message : String(error)}`);
    return `<pre class="source">${escapeHtml(source)}</pre>`;
  }
}
