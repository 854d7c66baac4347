import { randomUUID } from 'node:crypto';
import { publishTest } from '@mba/domain/api/admin-tests';
import { getMe, signInByEmail } from '@mba/domain/api/account';
import { getAttempt } from '@mba/domain/api/attempts';
import { deleteMe } from '@mba/domain/api/deletion';
import { answerPractice } from '@mba/domain/api/practice';
import { verifyPurchase } from '@mba/domain/api/purchases';
import { getRanking } from '@mba/domain/api/ranking';
import { blockAuthor, createPost, createReply, listPosts, setUpvote } from '@mba/domain/api/wall';
import { HOUR } from '@mba/domain/india-time';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { rowsOf } from '../../db/database';
import { addQuestions, addTest, takeTest } from '../../testing/papers';
import { serverForSuite } from '../../testing/suite';

const server = await serverForSuite();

async function tablesHolding(pattern) {
  const { db } = server.core;
  const holding = [];
  for (const { name } of await rowsOf(
    db,
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  )) {
    const rows = await rowsOf(db, sql`select 1 from ${sql.identifier(name)} t where t::text ~ ${pattern}`);
    if (rows.length > 0) holding.push(name);
  }
  return holding;
}

test('no table keeps a trace of the user, and counts and running figures drop them', async () => {
  const email = 'leaving@example.com';
  const user = await server.signIn(email, { displayName: 'Leaving aspirant' });
  const other = await server.signIn();
  const paper = await addTest(server);
  await takeTest(server, user, paper.id, 5);
  const attempt = await takeTest(server, other, paper.id, 1);
  const [questionId] = await addQuestions(server, 1);
  await user.call(answerPractice, {
    body: { id: randomUUID(), questionId, chosenIndex: 1, secondsTaken: 5 },
  });
  await user.call(verifyPurchase, {
    body: { productId: 'premium_3m', transactionId: 'one', platform: 'local' },
  });
  await user.call(createPost, { body: { text: 'Mine' } });
  const params = { id: (await other.call(createPost, { body: { text: 'Theirs' } })).id };
  await user.call(createReply, { params, body: { text: 'A reply' } });
  await user.call(setUpvote, { params, body: { upvoted: true } });
  await other.call(blockAuthor, { params: { id: user.id } });
  await server.nobody.call(signInByEmail, { body: { email } });
  await server.runJobs('recompute ranking');
  const traces = `${user.id}|${email}|Leaving aspirant`;
  expect(await tablesHolding(traces)).toEqual(
    expect.arrayContaining(['attempts', 'rank_entries', 'rate_limits', 'sign_in_codes']),
  );

  await user.call(deleteMe);
  expect(await tablesHolding(traces)).toEqual([]);
  expect((await user.send(getMe)).status).toBe(401);
  expect(await other.call(getAttempt, { params: { id: attempt.id } })).toMatchObject({ rank: 1, takers: 1 });
  for (const period of ['WEEK', 'ALL']) {
    expect(await other.call(getRanking, { query: { period } })).toMatchObject({
      items: [{ rank: 1, isMe: true }],
      me: { rank: 1 },
      ranked: 1,
    });
  }
  const { items } = await other.call(listPosts);
  expect(items.filter(({ kind }) => kind === 'USER')).toMatchObject([
    { text: 'Theirs', replyCount: 0, upvotes: 0 },
  ]);
});

test('published figures stay as they were, and the next ranking keeps no bare points', async () => {
  const [user, other] = [await server.signIn(), await server.signIn()];
  const paper = await addTest(server, { kind: 'LIVE' });
  await takeTest(server, user, paper.id, 5);
  const params = { id: (await takeTest(server, other, paper.id, 1)).id };
  server.clock.advance(HOUR);
  await (await server.signInAdmin()).call(publishTest, { params: { id: paper.id } });
  await server.runJobs('recompute ranking');

  await user.call(deleteMe);
  expect(await tablesHolding(user.id)).toEqual([]);
  expect(await other.call(getAttempt, { params })).toMatchObject({ rank: 2, takers: 2, percentile: 0 });
  server.clock.advance(HOUR);
  await server.runJobs('recompute ranking');
  expect(await rowsOf(server.core.db, sql`select 1 from rank_entries where user_id is null`)).toEqual([]);
});
