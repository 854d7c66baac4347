import { rekeyQuestion } from '@mba/domain/api/admin-tests';
import { getAttemptPaper, saveAnswers, startAttempt, submitAttempt } from '@mba/domain/api/attempts';
import { getReview } from '@mba/domain/api/results';
import { DAY, HOUR, toIso } from '@mba/domain/india-time';
import { Validator } from '@seriousme/openapi-schema-validator';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { FEATURES } from '../features';
import { addQuestions, addTest, submitChoices } from '../testing/papers';
import { sampleRequest } from '../testing/samples';
import { serverForSuite } from '../testing/suite';

const server = await serverForSuite();
const ENDPOINTS = FEATURES.flatMap(({ routes }) => routes).map(({ endpoint }) => endpoint);
const nameOf = ({ method, path }) => `${method} ${path}`;
const isForAdmins = ({ path }) => path.startsWith('/admin/');
const everywhere = (id) => new Proxy({}, { get: () => id });

async function statusesFor(client, endpoints) {
  const statuses = new Set();
  for (const endpoint of endpoints)
    statuses.add((await client.send(endpoint, sampleRequest(endpoint, everywhere('a'), {}))).status);
  return [...statuses];
}

it('lets a stranger use only the routes that need no account', async () => {
  expect(
    ENDPOINTS.filter((endpoint) => endpoint.public)
      .map(nameOf)
      .sort(),
  ).toEqual([
    'GET /about',
    'GET /images/:id',
    'POST /auth/apple',
    'POST /auth/apple/nonce',
    'POST /auth/email',
  ]);
  expect(
    await statusesFor(
      server.nobody,
      ENDPOINTS.filter((endpoint) => !endpoint.public),
    ),
  ).toEqual([401]);
});

it.each(['aspirant', 'expert'])('refuses an %s every admin route', async (role) => {
  const user = await server.signIn();
  await server.changeUser(user.id, { role });
  expect(await statusesFor(user, ENDPOINTS.filter(isForAdmins))).toEqual([403]);
});

it('describes every route in a valid OpenAPI document', async () => {
  const document = (await server.http.inject('/openapi.json')).json();
  expect(await new Validator().validate(document)).toEqual({ valid: true });
  const listed = Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`),
  );
  expect(listed.sort()).toEqual(['GET /health', ...ENDPOINTS.map(nameOf)].sort());
});

describe('what a test keeps secret', () => {
  const KEY =
    /Explanation of|"(correctIndex|explanation|verdict|newIndex|oldIndex|lastCorrect|chose)"|"correct":(true|false)/;
  const QUESTION = /Stem of|Secret passage/;
  const ENDS_SESSION = ['DELETE /me', 'POST /auth/sign-out'];

  async function addPaper(kind, fields = {}) {
    const pool = kind === 'LIVE' ? 'LIVE' : 'TEST';
    const questionIds = [
      ...(await addQuestions(server, 2, { pool, passage: 'Secret passage' })),
      ...(await addQuestions(server, 2, { pool })),
    ];
    return addTest(server, { kind, questionIds, ...fields });
  }

  /** The routes whose replies match, when each of the ids is tried in every place. Writes go first, so reads see them. */
  async function routesThatShow(secret, user, test, attemptIds, leftOut = []) {
    const ids = [test.id, ...test.questionIds, ...attemptIds, 'test-quant', user.id];
    const tried = ENDPOINTS.filter(
      (endpoint) =>
        !isForAdmins(endpoint) && !ENDS_SESSION.includes(nameOf(endpoint)) && !leftOut.includes(endpoint),
    ).sort((a, b) => (a.method === 'GET') - (b.method === 'GET'));
    await server.runJobs();
    const showing = new Set();
    for (const endpoint of tried) {
      for (const id of ids) {
        const named = { id: randomUUID(), questionId: id, bookmarked: true, imageUrl: null, answers: {} };
        const { query, ...request } = sampleRequest(endpoint, everywhere(id), named);
        const { response } = await user.send(endpoint, request);
        expect(response.statusCode).toBeLessThan(500);
        if (secret.test(response.body)) showing.add(nameOf(endpoint));
      }
    }
    return [...showing];
  }

  it.each(['LIVE', 'TOPIC'])('shows no question of a %s test before the start', async (kind) => {
    const [user, other] = [await server.signIn(), await server.signIn()];
    const later = await addPaper(kind, {
      opensAt: toIso(server.clock.now() + DAY),
      closesAt: toIso(server.clock.now() + DAY + HOUR),
    });
    const either = new RegExp(`${KEY.source}|${QUESTION.source}`);
    expect(await routesThatShow(either, user, later, [])).toEqual([]);
    const open = await addPaper(kind);
    const theirs = await submitChoices(other, open.id, [0, 1]);
    expect(await routesThatShow(either, user, open, [theirs.id], [startAttempt])).toEqual([]);
  });

  it.each(['LIVE', 'TOPIC'])('shows no key while an attempt at a %s test runs', async (kind) => {
    const [user, test] = [await server.signIn(), await addPaper(kind)];
    const params = { id: (await user.call(startAttempt, { params: { id: test.id } })).id };
    await user.call(saveAnswers, { params, body: { answers: { [test.questionIds[2]]: 1 } } });
    expect(await routesThatShow(KEY, user, test, [params.id], [submitAttempt])).toEqual([]);
    expect(await routesThatShow(QUESTION, user, test, [params.id], [submitAttempt])).toEqual(
      [startAttempt, getAttemptPaper].map(nameOf),
    );
  });

  it("shows a live test's takers no key until it is published, even after a re-key", async () => {
    const [user, admin, test] = [await server.signIn(), await server.signInAdmin(), await addPaper('LIVE')];
    const { id } = await submitChoices(user, test.id, [0, 1, 2]);
    await admin.call(rekeyQuestion, { params: { id: test.questionIds[1] }, body: { correctIndex: 1 } });
    expect(await routesThatShow(KEY, user, test, [id])).toEqual([]);
    server.clock.advance(HOUR);
    expect(await routesThatShow(KEY, user, test, [id])).toContain(nameOf(getReview));
  });
});
