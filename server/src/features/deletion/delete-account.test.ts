import { randomUUID } from 'node:crypto';
import { getMe, signInByEmail } from '@mba/domain/api/account';
import { getAttempt } from '@mba/domain/api/attempts';
import { deleteMe } from '@mba/domain/api/deletion';
import { answerPractice } from '@mba/domain/api/practice';
import { verifyPurchase } from '@mba/domain/api/purchases';
import { blockAuthor, createPost, createReply, listPosts, setUpvote } from '@mba/domain/api/wall';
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
  const traces = `${user.id}|${email}|Leaving aspirant`;
  expect(await tablesHolding(traces)).toEqual(
    expect.arrayContaining(['attempts', 'rate_limits', 'sign_in_codes']),
  );

  await user.call(deleteMe);
  expect(await tablesHolding(traces)).toEqual([]);
  expect((await user.send(getMe)).status).toBe(401);
  expect(await other.call(getAttempt, { params: { id: attempt.id } })).toMatchObject({ rank: 1, takers: 1 });
  const { items } = await other.call(listPosts);
  expect(items.filter(({ kind }) => kind === 'USER')).toMatchObject([
    { text: 'Theirs', replyCount: 0, upvotes: 0 },
  ]);
});
