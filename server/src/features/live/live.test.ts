import { updateTopic } from '@mba/domain/api/admin-bank';
import { deleteTest, getAdminTest, getLiveOverview, publishTest } from '@mba/domain/api/admin-tests';
import { getAttempt, saveAnswers, startAttempt, submitAttempt } from '@mba/domain/api/attempts';
import { getResult, getReview } from '@mba/domain/api/results';
import { getLiveToday, getTest, listTests } from '@mba/domain/api/tests';
import { SECTIONS } from '@mba/domain/exams';
import { indianDateTime, MINUTE, parseIndianTime, toIso } from '@mba/domain/india-time';
import { eq } from 'drizzle-orm';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { users } from '../../db/schema/account';
import { addQuestions, addTest, takeTest } from '../../testing/papers';
import { startServer } from '../../testing/server';
import { withdrawFromFigures } from '../attempts/withdrawal';

let server, admin;
const tonight = { id: 'live-2027-03-01' };
const addStock = async (days) => {
  for (const section of SECTIONS) await addQuestions(server, 4 * days, { section, pool: 'LIVE' });
};
const moveTo = async (time) => {
  server.clock.set(time);
  await server.runJobs('sweep', 'plan live tests');
};
const liveTests = async () => (await admin.call(listTests, { query: { kind: 'LIVE' } })).items.toReversed();
const statusOf = async (params) => (await admin.call(getTest, { params })).status;
const shown = (time) => indianDateTime(Date.parse(time));

beforeEach(async () => {
  server = await startServer();
  admin = await server.signInAdmin();
  await addStock(3);
  await moveTo('2027-03-01T10:00');
});
afterEach(() => server.close());

it('schedules today and tomorrow by itself, and shows the stock left', async () => {
  const { tests, daysOfStock } = await admin.call(getLiveOverview);
  expect(tests.map(({ opensAt, closesAt }) => [shown(opensAt), shown(closesAt)])).toEqual([
    ['2027-03-01T20:00', '2027-03-01T21:00'],
    ['2027-03-02T20:00', '2027-03-02T21:00'],
  ]);
  expect(tests[0]).toMatchObject({
    status: 'SCHEDULED',
    questionCount: 12,
    durationMin: 30,
    automatic: true,
  });
  expect(daysOfStock).toBe(1);
  expect((await admin.call(getLiveToday)).items.map(({ id }) => id)).toEqual([tonight.id]);
});

it('gives a 20:59 starter the full time, and holds publication back for them', async () => {
  const [early, late] = [await server.signIn(), await server.signIn()];
  await moveTo('2027-03-01T20:00');
  const first = await takeTest(server, early, tonight.id, 0, 2);
  expect(first).toMatchObject({ score: -2, wrong: 2, pending: true, percentile: null, rank: null });
  await expect(early.call(startAttempt, { params: tonight })).rejects.toThrow(
    '409 A live test can be taken only once.',
  );
  await expect(admin.call(publishTest, { params: tonight })).rejects.toThrow(
    '409 This test can be published once it closes',
  );
  await moveTo('2027-03-01T20:59');
  const params = await late.call(startAttempt, { params: tonight });
  await moveTo('2027-03-01T21:28');
  await late.call(saveAnswers, { params, body: { answers: { [params.questions[0].id]: 0 } } });
  await expect(admin.call(publishTest, { params: tonight })).rejects.toThrow(
    '409 An attempt is still running',
  );
  const waiting = await early.call(getResult, { params: first });
  expect([waiting.test.status, shown(waiting.test.resultBy), waiting.analysis]).toEqual([
    'CLOSED',
    '2027-03-01T21:35',
    null,
  ]);
  expect(shown(waiting.test.nextOpensAt)).toBe('2027-03-02T20:00');
  await expect(early.call(getReview, { params: first })).rejects.toThrow(
    '409 Solutions open when everybody has finished, by 21:35',
  );

  await late.call(submitAttempt, { params });
  expect((await admin.call(publishTest, { params: tonight })).status).toBe('PUBLISHED');
  expect((await admin.call(publishTest, { params: tonight })).takers).toBe(2);
  expect(await late.call(getAttempt, { params })).toMatchObject({ score: 3, percentile: 100, rank: 1 });
  expect(await early.call(getAttempt, { params: first })).toMatchObject({
    percentile: 0,
    rank: 2,
    pending: false,
  });
  expect((await early.call(getReview, { params: first })).items).toHaveLength(12);
});

it('catches up after days of downtime: scores the abandoned, publishes, and plans again', async () => {
  const user = await server.signIn();
  await moveTo('2027-03-01T20:30');
  const params = await user.call(startAttempt, { params: tonight });
  await moveTo('2027-03-05T21:00');
  expect((await liveTests()).map(({ id, status }) => [id, status])).toEqual([
    ['live-2027-03-01', 'PUBLISHED'],
    ['live-2027-03-02', 'PUBLISHED'],
    ['live-2027-03-06', 'SCHEDULED'],
  ]);
  expect(await user.call(getAttempt, { params })).toMatchObject({ score: 0, skipped: 12, percentile: 100 });
  expect((await admin.call(getAdminTest, { params: { id: 'live-2027-03-02' } })).takers).toBe(0);
});

it("lets an admin's test replace the day's automatic one until that opens", async () => {
  const window = (day, hour) => ({
    opensAt: toIso(parseIndianTime(`2027-03-0${day}T${hour}:00`)),
    closesAt: toIso(parseIndianTime(`2027-03-0${day}T${hour}:30`)),
  });
  await moveTo('2027-03-01T20:00');
  const { questionIds } = await admin.call(getAdminTest, { params: { id: 'live-2027-03-02' } });
  const tomorrow = await addTest(server, {
    kind: 'LIVE',
    questionIds: questionIds.slice(0, 2),
    ...window(2, 18),
  });
  const extra = await addTest(server, { kind: 'LIVE', ...window(1, 22) });
  await moveTo('2027-03-01T20:01');
  expect((await liveTests()).map(({ id }) => id)).toEqual([tonight.id, extra.id, tomorrow.id]);
  await admin.call(deleteTest, { params: tomorrow });
  await moveTo('2027-03-01T20:02');
  expect(await statusOf({ id: 'live-2027-03-02' })).toBe('SCHEDULED');
});

it('reuses the oldest paper when the reserve runs out, until new stock comes', async () => {
  for (const day of [2, 3, 4]) await moveTo(`2027-03-0${day}T10:00`);
  const tests = await liveTests();
  expect(tests.map(({ repeated }) => repeated)).toEqual([false, false, false, true, true]);
  expect(tests.slice(3).map(({ questionIds }) => questionIds)).toEqual(
    tests.slice(0, 2).map(({ questionIds }) => questionIds),
  );
  await addStock(1);
  await moveTo('2027-03-04T11:00');
  expect((await liveTests()).slice(3).map(({ repeated }) => repeated)).toEqual([false, true]);
});

it('draws nothing from an archived topic, fresh or repeated', async () => {
  const kept = await addQuestions(server, 8, { pool: 'LIVE', topicId: 'kept' });
  await addStock(2);
  await admin.call(updateTopic, { params: { id: 'test-quant' }, body: { archived: true } });
  expect((await admin.call(getLiveOverview)).daysOfStock).toBe(2);
  for (const day of [2, 3, 4]) await moveTo(`2027-03-0${day}T10:00`);
  const drawn = (await liveTests()).slice(2);
  expect(drawn.map(({ repeated }) => repeated)).toEqual([false, false, true]);
  for (const { questionIds } of drawn) expect(questionIds.filter((id) => kept.includes(id))).toHaveLength(4);
});

it('drops a deleted account from running figures, but not from published ones', async () => {
  const [best, middle, last] = [await server.signIn(), await server.signIn(), await server.signIn()];
  const remove = (user) =>
    server.core.transaction(async (tx) => {
      await withdrawFromFigures(tx, user.id);
      await tx.delete(users).where(eq(users.id, user.id));
    });
  await moveTo('2027-03-01T20:00');
  await takeTest(server, best, tonight.id, 3);
  await takeTest(server, middle, tonight.id, 2);
  const params = await takeTest(server, last, tonight.id, 1);
  await remove(best);
  await moveTo(parseIndianTime('2027-03-01T21:00') + MINUTE);
  await remove(middle);
  expect(await last.call(getAttempt, { params })).toMatchObject({ rank: 2, takers: 2, percentile: 0 });
});
