import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { renderHtml } from './render';
import { asShown, readBack } from './testing/reading';

const folder = process.env.CHECK_DATA_DIR && join(process.env.CHECK_DATA_DIR, 'questions');
const files = folder ? readdirSync(folder).filter((name) => /\.(csv|jsonl)$/.test(name)) : [];

function questionsIn(name) {
  const content = readFileSync(join(folder, name), 'utf8');
  if (name.endsWith('.csv'))
    return parse(content).map(([stem, ...rest]) => ({ texts: [stem], options: rest.slice(0, 4) }));
  return content
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line))
    .map(({ passage, question, rationale, other, options }) => ({
      texts: [passage, question, rationale, other?.solution].filter(Boolean),
      options: options.map((text) => text.replace(/^\(?[A-E]\)/, '')),
    }));
}

describe.skipIf(!folder)('questions written by others', () => {
  it('are found', () => expect(files.length).toBeGreaterThan(0));

  it.each(files)('in %s lose no typed text', (name) => {
    const questions = questionsIn(name);
    expect(questions.length).toBeGreaterThan(0);
    for (const { texts, options } of questions) {
      for (const text of texts) expect(asShown(readBack(renderHtml(text)))).toBe(asShown(text));
      for (const text of options) {
        expect(asShown(readBack(renderHtml(text, { option: true }))).trim()).toBe(asShown(text).trim());
      }
    }
  });
});
