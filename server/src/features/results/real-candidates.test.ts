// SAT12: 600 real candidates on 32 items, from Phil Chalmers's mirt package. The data is not part of the project.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { publishTest, rekeyQuestion } from '@mba/domain/api/admin-tests';
import { HOUR } from '@mba/domain/india-time';
import { parse } from 'csv-parse/sync';
import { expect, it } from 'vitest';
import { addTest } from '../../testing/papers';
import { startServer } from '../../testing/server';

const folder = process.env.CHECK_DATA_DIR;
const rowsOf = (name) =>
  parse(readFileSync(join(folder, 'responses', `sat12_${name}.csv`)), { from: 2 }).map((row) =>
    row.slice(1).map(Number),
  );
const SKIPPED = 8;

function workedOut(responses, keys) {
  const scores = responses.map((given) =>
    given.reduce((sum, option, item) => sum + (option === SKIPPED ? 0 : option === keys[item] ? 3 : -1), 0),
  );
  return scores.map((score) => {
    const count = (keep) => scores.filter(keep).length;
    const halves = 2 * count((other) => other < score) + count((other) => other === score) - 1;
    return [
      score,
      Number((BigInt(halves) * 10_000n + 599n) / 1198n) / 100,
      1 + count((other) => other > score),
    ];
  });
}

it.skipIf(!folder)(
  'gives 600 real candidates their exact figures over HTTP, before and after a re-key',
  async ({ onTestFinished }) => {
    const [responses, keys] = [rowsOf('responses'), rowsOf('key').flat()];
    const server = await startServer();
    onTestFinished(() => server.close());
    const [origin, admin] = [await server.listen(), await server.signInAdmin()];
    const test = await addTest(server, { kind: 'LIVE', counts: [32] });
    const http = async (method, path, token, body?) =>
      (
        await fetch(origin + path, {
          method,
          headers: { authorization: `Bearer ${token}` },
          body: JSON.stringify(body),
        })
      ).json();
    // Five options become four: the key is 0, item 32's suspected key is 1, and any other answer is 2.
    const choiceFor = (option, item) =>
      option === SKIPPED ? null : option === keys[item] ? 0 : item === 31 && option === 3 ? 1 : 2;

    const takers = await Promise.all(
      responses.map(async (given) => {
        const { token } = await server.signIn(undefined, null);
        const { id } = await http('POST', `/tests/${test.id}/attempts`, token);
        const answers = Object.fromEntries(
          given.map((option, item) => [test.questionIds[item], choiceFor(option, item)]),
        );
        await http('POST', `/attempts/${id}/submit`, token, { answers });
        return { id, token };
      }),
    );
    const read = () => Promise.all(takers.map(({ id, token }) => http('GET', `/attempts/${id}`, token)));
    server.clock.advance(HOUR);
    await admin.call(publishTest, { params: test });
    expect(
      (await read()).map((got) => [got.correct, got.wrong, got.skipped, got.score, got.percentile, got.rank]),
    ).toEqual(rowsOf('expected').map((row) => [...row.slice(0, 4), ...row.slice(6)]));

    await admin.call(rekeyQuestion, { params: { id: test.questionIds[31] }, body: { correctIndex: 1 } });
    expect((await read()).map((got) => [got.score, got.percentile, got.rank])).toEqual(
      workedOut(responses, keys.with(31, 3)),
    );
  },
);
