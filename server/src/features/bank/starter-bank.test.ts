import { appendFileSync, cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { listTests } from '@mba/domain/api/tests';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { stableId } from '../../core/ids';
import { questions } from '../../db/schema/bank';
import { inCheckout } from '../../testing/storage';
import { serverForSuite } from '../../testing/suite';
import { daysOfStock } from '../live/reserve';
import { loadStarterBank } from './starter-bank';

const server = await serverForSuite({ bank: true });

it('gives a new database its topic tests, mocks and three weeks of live tests', async () => {
  const user = await server.signIn();
  const list = async (kind) => (await user.call(listTests, { query: { kind } })).items;
  expect((await list('TOPIC')).map(({ status, questionCount }) => [status, questionCount])).toEqual(
    Array(24).fill(['OPEN', 10]),
  );
  expect((await list('GRAND')).map(({ id, locked }) => [id, locked])).toEqual([
    ['cat-1', false],
    ['cat-2', true],
    ['xat-1', false],
    ['snap-1', false],
  ]);
  expect((await list('LIVE')).length + (await daysOfStock(server.core.db))).toBe(21);
});

it("adds a later release's questions, and keeps an admin's edits and archiving", async ({
  onTestFinished,
}) => {
  const { db } = server.core;
  const edited = eq(questions.id, stableId('q', 'work-practice-01'));
  await db.update(questions).set({ stem: 'Edited', archived: true }).where(edited);
  const before = await db.$count(questions);
  const later = mkdtempSync(join(tmpdir(), 'mba-content-'));
  onTestFinished(() => rmSync(later, { recursive: true }));
  cpSync(inCheckout('content'), later, { recursive: true });
  const added = "\n- { id: work-practice-99, stem: New, options: ['1', '2', '3', '4'], answer: C }\n";
  appendFileSync(join(later, 'quant/work/practice.yaml'), added);
  await Promise.all([loadStarterBank(server.core, later), loadStarterBank(server.core, later)]);
  expect(await db.$count(questions)).toBe(before + 1);
  expect(await db.select().from(questions).where(edited)).toMatchObject([{ stem: 'Edited', archived: true }]);
});
