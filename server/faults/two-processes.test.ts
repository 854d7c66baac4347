import { getMe, signInByEmail, signOut, updateMe } from '@mba/domain/api/account';
import { listQuestions } from '@mba/domain/api/admin-bank';
import { listAdminTests, rekeyQuestion } from '@mba/domain/api/admin-tests';
import { getAttempt, saveAnswers, startAttempt, submitAttempt } from '@mba/domain/api/attempts';
import { SOCKET_SIGNED_OUT } from '@mba/domain/api/events';
import { uploadPostImage } from '@mba/domain/api/images';
import { listTopicQuestions } from '@mba/domain/api/practice';
import { getReview } from '@mba/domain/api/results';
import { listTests } from '@mba/domain/api/tests';
import { createPost, WALL_LIMITS } from '@mba/domain/api/wall';
import { sql } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';
import { rowsOf } from '../src/db/database';
import { openPostgresql } from '../src/db/postgresql';
import { createDatabase } from '../src/testing/postgres';
import { spawnServer } from '../src/testing/process';
import { remoteClient } from '../src/testing/remote';
import { fileFor } from '../src/testing/samples';
import { openSocket } from '../src/testing/socket';
import { postgresForSuite } from './stage';

const postgres = await postgresForSuite();
const DATABASE_URL = await createDatabase(postgres.url);
const starts = await Promise.allSettled([spawnServer({ DATABASE_URL }), spawnServer({ DATABASE_URL })]);
const [first, second] = starts.map(({ value }) => value);
const database = await openPostgresql(DATABASE_URL);
afterAll(() => Promise.all([first?.stop('SIGKILL'), second?.stop('SIGKILL'), database.close()]));

/** Gets the code from one process and gives it to the other. Answers a client of each. */
async function signIn(email) {
  await remoteClient(first.origin).call(signInByEmail, { body: { email } });
  await expect.poll(first.output).toContain(`code for ${email}`);
  const code = first.output().split(`code for ${email}: `).at(-1).slice(0, 6);
  const { token } = await remoteClient(second.origin).call(signInByEmail, { body: { email, code } });
  const [one, two] = [first, second].map(({ origin }) => remoteClient(origin, token).call);
  await one(updateMe, { body: { displayName: 'Test aspirant', targetExams: ['CAT'], targetYear: 2030 } });
  return { token, one, two };
}

const topicTests = async (call) =>
  (await call(listTests, { query: { kind: 'TOPIC' } })).items.filter(({ locked }) => !locked);
// Far below the minute after which a cache forgets by itself.
const SOON = { timeout: 10_000 };
let admin;

it('starts both at once on an empty database, with one bank and one live test a day', async () => {
  expect(starts.map(({ reason }) => reason)).toEqual([undefined, undefined]);
  admin = await signIn('admin@example.com');
  const titles = (await topicTests(admin.two)).map(({ title }) => title);
  expect(titles.length).toBeGreaterThan(2);
  expect(titles).toEqual([...new Set(titles)]);
  const live = async () =>
    (await admin.one(listAdminTests, { query: { kind: 'LIVE' } })).items.map(({ opensAt }) => opensAt);
  await expect.poll(live).not.toEqual([]);
  expect(await live()).toEqual([...new Set(await live())]);
  expect(first.output() + second.output()).not.toContain('"level":50');
});

it('starts an attempt on one and submits it on the other, and tells the socket on the first', async () => {
  const { token, one, two } = await signIn('roaming@example.com');
  const socket = await openSocket(first.origin, token);
  const [test] = await topicTests(one);
  const started = await Promise.all(
    [one, two].map((call) => call(startAttempt, { params: { id: test.id } })),
  );
  const params = { id: started[0].id };
  expect(started[1].id).toBe(params.id);
  const [a, b, c] = test.questionIds;
  await one(saveAnswers, { params, body: { answers: { [a]: 0 } } });
  await two(saveAnswers, { params, body: { answers: { [b]: 1 } } });
  await one(saveAnswers, { params, body: { answers: { [c]: 2 } } });
  const result = await two(submitAttempt, { params });
  expect(result).toMatchObject({ state: 'SCORED', takers: 1, answers: { [a]: 0, [b]: 1, [c]: 2 } });
  await expect(one(saveAnswers, { params, body: { answers: { [a]: 3 } } })).rejects.toThrow('409');
  expect(await one(submitAttempt, { params })).toMatchObject({ score: result.score, takers: 1 });
  await expect
    .poll(() => socket.events)
    .toContainEqual({ type: 'attempt.scored', attemptId: params.id, testId: test.id });
});

it('marks by the new key on one process after a re-key on the other', async () => {
  const { one, two } = await signIn('rekeyed@example.com');
  const [, test] = await topicTests(one);
  const [questionId] = test.questionIds;
  const params = { id: (await two(startAttempt, { params: { id: test.id } })).id };
  const rekey = (id, body) => admin.one(rekeyQuestion, { params: { id }, body });
  const { oldIndex } = await rekey(questionId, { correctIndex: 0, dryRun: true });
  const correctIndex = (oldIndex + 1) % 4;
  await rekey(questionId, { correctIndex });
  expect(
    await two(submitAttempt, { params, body: { answers: { [questionId]: correctIndex } } }),
  ).toMatchObject({ score: 3 });
  await two(getReview, { params });
  await rekey(questionId, { correctIndex: oldIndex });
  expect(await two(getAttempt, { params })).toMatchObject({ score: -1 });
  await expect
    .poll(async () => (await two(getReview, { params })).items[0].correctIndex, SOON)
    .toBe(oldIndex);

  const [{ topicId }] = (await admin.one(listQuestions, { query: { pool: 'PRACTICE' } })).items;
  const practised = async () =>
    (await two(listTopicQuestions, { params: { id: topicId } })).items.find(({ locked }) => !locked);
  const { id, correctIndex: key } = await practised();
  await rekey(id, { correctIndex: (key + 1) % 4 });
  await expect.poll(practised, SOON).toMatchObject({ id, correctIndex: (key + 1) % 4 });
});

async function expectSignOutToCross(email) {
  const { token, one, two } = await signIn(email);
  await two(getMe);
  const socket = await openSocket(second.origin, token);
  await one(signOut);
  await expect.poll(() => two(getMe).catch(({ status }) => status), SOON).toBe(401);
  return socket.closed;
}

it('ends a session and its socket on one process after a sign-out on the other', async () => {
  expect(await expectSignOutToCross('leaving@example.com')).toBe(SOCKET_SIGNED_OUT);
});

it('holds one limit across both', async () => {
  const { one, two } = await signIn('posting@example.com');
  const most = WALL_LIMITS.perHour.posts;
  const posts = Array.from({ length: 2 * most }, (_, index) =>
    (index % 2 ? one : two)(createPost, { body: { text: `Doubt ${index}` } }),
  );
  const statuses = (await Promise.allSettled(posts)).map(({ reason }) => reason?.status ?? 200);
  expect(statuses.sort()).toEqual([...Array(most).fill(200), ...Array(most).fill(429)]);
});

it('serves from both an image that one received', async () => {
  const { imageUrl } = await admin.one(uploadPostImage, { file: fileFor(uploadPostImage) });
  const [here, there] = await Promise.all([first, second].map(({ origin }) => fetch(origin + imageUrl)));
  expect(there.headers.get('content-type')).toBe('image/webp');
  expect(Buffer.from(await there.arrayBuffer())).toEqual(Buffer.from(await here.arrayBuffer()));
});

it('runs each slot of each job once', async () => {
  await database.db.execute(sql`
    create table runs (job text, slot bigint);
    create function note_run() returns trigger language plpgsql as
      $$ begin insert into runs values (new.job, new.slot); return new; end $$;
    create trigger note_run after insert or update on job_claims
      for each row when (new.held_until is not null) execute function note_run();`);
  const runs = () => rowsOf(database.db, sql`select job, count(*) as times from runs group by job, slot`);
  await expect
    .poll(async () => (await runs()).filter(({ job }) => job === 'sweep').length)
    .toBeGreaterThan(3);
  expect((await runs()).filter(({ times }) => times > 1)).toEqual([]);
});

it('hears the other again after PostgreSQL restarts', async () => {
  await postgres.crash();
  await postgres.start();
  const listeners = sql`select count(*) as listening from pg_stat_activity where query like 'listen %'`;
  await expect.poll(() => rowsOf(database.db, listeners)).toEqual([{ listening: 2 }]);
  expect(await expectSignOutToCross('returning@example.com')).toBe(SOCKET_SIGNED_OUT);
});
