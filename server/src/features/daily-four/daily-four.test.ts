import {
  getDailyFour,
  listDailyFourQuestions,
  listPlannedFours,
  publishDailyFour,
} from '@mba/domain/api/daily-four';
import { listMessages } from '@mba/domain/api/messages';
import { answerPractice, getSharedQuestion } from '@mba/domain/api/practice';
import { SECTIONS } from '@mba/domain/exams';
import { DAY } from '@mba/domain/india-time';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { questions } from '../../db/schema/bank';
import { dailyFours } from '../../db/schema/daily-four';
import { messages } from '../../db/schema/messages';
import { addQuestions } from '../../testing/papers';
import { serverForSuite } from '../../testing/suite';

const server = await serverForSuite({ at: '2027-03-01T07:00' });
const [admin, user] = [await server.signInAdmin(), await server.signIn()];
const TODAY = '2027-03-01';

const todaysIds = async () => (await user.call(getDailyFour)).items.map(({ id }) => id);
const publish = (day, questionIds) =>
  admin.call(publishDailyFour, { params: { day }, body: { questionIds } });
const change = (id, values) => server.core.db.update(questions).set(values).where(eq(questions.id, id));
async function noticesAfterJob() {
  await server.runJobs('notify the daily four');
  return (await user.call(listMessages)).items.map(({ targetRef }) => targetRef);
}

beforeEach(async () => {
  await server.core.db.delete(dailyFours);
  await server.core.db.delete(messages);
  await server.core.db.update(questions).set({ archived: true });
});

describe("the server's draw", () => {
  it('covers the sections with standalone practice questions, and is the same for all who ask at once', async () => {
    const fit = await addQuestions(server, 20);
    for (const section of ['DILR', 'VERBAL'] as const) {
      fit.push(...(await addQuestions(server, 1, { section })));
      for (const unfit of [
        { pool: 'TEST' },
        { pool: 'LIVE' },
        { passage: 'A passage' },
        { correctIndex: null },
      ]) {
        await addQuestions(server, 5, { section, ...unfit });
      }
    }
    const [first, ...others] = await Promise.all([1, 2, 3].map(() => user.call(getDailyFour)));
    expect(others).toEqual([first, first]);
    expect(first.items.filter(({ id }) => fit.includes(id))).toHaveLength(4);
    expect(new Set(first.items.map(({ section }) => section))).toEqual(new Set(SECTIONS));
  });

  it('uses every question before repeating the oldest, and turns at the Indian midnight', async () => {
    await addQuestions(server, 12);
    const days = [];
    for (const day of ['01', '02', '03', '04']) {
      server.clock.set(`2027-03-${day}T00:00`);
      days.push((await todaysIds()).sort());
      server.clock.advance(DAY - 1);
      expect((await todaysIds()).sort()).toEqual(days.at(-1));
    }
    expect(new Set(days.slice(0, 3).flat()).size).toBe(12);
    expect(days[3]).toEqual(days[0]);
  });

  it('replaces an archived or voided question, keeps the rest, and does not notify again', async () => {
    const [archived, voided, ...kept] = await addQuestions(server, 4);
    await publish(TODAY, [archived, voided, ...kept]);
    const spare = await addQuestions(server, 2);
    await change(archived, { archived: true });
    await change(voided, { correctIndex: null });
    expect((await todaysIds()).sort()).toEqual([...kept, ...spare].sort());
    server.clock.set('2027-03-01T09:00');
    expect(await noticesAfterJob()).toHaveLength(1);
  });
});

describe('the notice', () => {
  it('comes once, at 08:00', async () => {
    await addQuestions(server, 4);
    server.clock.set('2027-03-01T07:59:59.999');
    expect(await noticesAfterJob()).toEqual([]);
    server.clock.advance(1);
    await Promise.all([noticesAfterJob(), noticesAfterJob()]);
    expect(await noticesAfterJob()).toEqual([`daily-four:${TODAY}`]);
  });

  it('is caught up after downtime for that day alone', async () => {
    await addQuestions(server, 4);
    server.clock.set('2027-03-03T23:59');
    expect(await noticesAfterJob()).toEqual(['daily-four:2027-03-03']);
  });

  it('waits while the bank has nothing to offer', async () => {
    server.clock.set('2027-03-01T09:00');
    expect(await noticesAfterJob()).toEqual([]);
  });

  it('comes at once for a four published today, and not again for a retry or at 08:00', async () => {
    const four = await addQuestions(server, 4);
    await publish(TODAY, four);
    expect(await noticesAfterJob()).toHaveLength(1);
    await publish(TODAY, four);
    server.clock.set('2027-03-01T08:00');
    expect(await noticesAfterJob()).toHaveLength(1);
  });

  it('comes again when the admin replaces a four that has notified', async () => {
    await addQuestions(server, 4);
    server.clock.set('2027-03-01T10:00');
    await noticesAfterJob();
    await publish(TODAY, await addQuestions(server, 4));
    expect(await noticesAfterJob()).toHaveLength(2);
  });
});

describe('publishing', () => {
  it('makes premium questions free on their day, and neither shows nor frees them before or after', async () => {
    await publish(TODAY, await addQuestions(server, 4));
    const four = await addQuestions(server, 4, { premium: true });
    await publish('2027-03-02', four);
    const access = async () => (await user.send(getSharedQuestion, { params: { id: four[0] } })).status;

    server.clock.set('2027-03-01T23:59:59.999');
    expect((await user.call(listDailyFourQuestions)).items.filter(({ id }) => four.includes(id))).toEqual([]);
    expect(await access()).toBe(403);
    expect((await admin.call(listPlannedFours)).items.map(({ day }) => day)).toEqual([TODAY, '2027-03-02']);

    server.clock.advance(1);
    expect((await user.call(listDailyFourQuestions)).items).toMatchObject(
      four.map((id) => ({ id, locked: false })),
    );
    const body = { id: crypto.randomUUID(), questionId: four[0], chosenIndex: 0, secondsTaken: 5 };
    expect(await user.call(answerPractice, { body })).toEqual({ correct: true });
    expect(await noticesAfterJob()).toEqual([`daily-four:${TODAY}`]);

    await addQuestions(server, 4);
    server.clock.advance(DAY);
    expect(await access()).toBe(403);
  });

  it('refuses a wrong day or question, and anybody but an admin', async () => {
    const four = await addQuestions(server, 4);
    const [ofTest] = await addQuestions(server, 1, { pool: 'TEST' });
    await publish('2027-04-30', four);
    await expect(publish('2027-05-01', four)).rejects.toThrow('one of the next 60 days');
    await expect(publish('2027-02-28', four)).rejects.toThrow('Choose today');
    await expect(publish('2027-02-30', four)).rejects.toThrow('Give a date');
    await expect(publish(TODAY, four.slice(1))).rejects.toThrow('exactly four');
    await expect(publish(TODAY, four.with(0, four[1]))).rejects.toThrow('four different');
    await expect(publish(TODAY, four.with(2, ofTest))).rejects.toThrow('Question 3 cannot be used');
    const request = { params: { day: TODAY }, body: { questionIds: four } };
    expect((await user.send(publishDailyFour, request)).status).toBe(403);
    expect((await user.send(listPlannedFours)).status).toBe(403);
  });
});
