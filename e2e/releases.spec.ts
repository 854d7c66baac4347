// What each release stored must open in this one. scripts/keep-release.ts makes a release's fixtures.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { getMe } from '@mba/domain/api/account';
import { listMessages } from '@mba/domain/api/messages';
import { listBookmarks } from '@mba/domain/api/practice';
import { getRanking } from '@mba/domain/api/ranking';
import { getReview } from '@mba/domain/api/results';
import { listTests } from '@mba/domain/api/tests';
import { listTopicStats } from '@mba/domain/api/tracker';
import { listPosts } from '@mba/domain/api/wall';
import { topicOf } from '../server/src/testing/practice';
import { COMMAND, runNode } from '../server/src/testing/process';
import { startServer } from '../server/src/testing/server';
import { inCheckout } from '../server/src/testing/storage';
import { expectQuestion, option, submitTest } from './player';
import { expect, test as base } from './support';

const FIXTURES = inCheckout('e2e/fixtures');

const UNPACK = {
  'data folder': (kept, DATA_DIR) =>
    execFileSync('tar', ['-xf', `${kept}/data.tar.xz`, '-C', DATA_DIR, '--no-same-owner']),
  backup: async (kept, DATA_DIR) =>
    expect(await runNode([COMMAND, 'restore', `${kept}/backup.gz`], { DATA_DIR }).ended).toMatchObject({
      code: 0,
    }),
};

for (const version of readdirSync(FIXTURES)) {
  for (const [form, unpack] of Object.entries(UNPACK)) {
    const kept = `${FIXTURES}/${version}`;
    const test = base.extend({
      server: async ({ serverOptions }, use, info) => {
        const DATA_DIR = info.outputPath('data');
        mkdirSync(DATA_DIR);
        await unpack(kept, DATA_DIR);
        const folders = { app: inCheckout('dist/app') };
        const server = await startServer({
          ...serverOptions,
          at: '2027-03-01T10:10',
          environment: { DATA_DIR },
          folders,
        });
        await use(server);
        await server.close();
      },
      storageState: async ({ baseURL }, use) => {
        const { origins } = JSON.parse(readFileSync(`${kept}/phone.json`, 'utf8'));
        await use({ cookies: [], origins: [{ ...origins[0], origin: baseURL }] });
      },
    });

    test(`the ${form} and the phone of ${version} open whole`, async ({ server, page }) => {
      const user = await server.signIn('kept@example.com', null);
      const testOf = async (kind) => (await user.call(listTests, { query: { kind } })).items[0];
      const [attempt] = (await testOf('LIVE')).attempts;
      expect(attempt).toMatchObject({ score: 16, accuracy: 75, percentile: 100, takers: 2 });
      expect((await user.call(getReview, { params: attempt })).items[6]).toMatchObject({
        chosenIndex: 1,
        chose: [0, 1, 0, 0],
      });
      const answered = (await user.call(listTopicStats)).items.map(({ topicId, attempted, correct }) => [
        topicId,
        `${correct}/${attempted}`,
      ]);
      // The first release's fixtures hold no finished mock.
      const inMock = version === '0.1.0' ? {} : { 'test-quant': '1/4' };
      expect(Object.fromEntries(answered)).toEqual({ kept: '0/1', ...inMock });
      expect((await user.call(getMe)).premiumUntil).toMatch(/^2027-06-01/);
      expect((await user.call(listBookmarks)).items).toHaveLength(1);
      expect((await user.call(listMessages)).items.map(({ title }) => title)).toContain('A kept message');
      expect(
        (await user.call(getRanking, { query: { period: 'ALL' } })).items.map(({ points }) => points),
      ).toEqual([16, 3]);
      const post = (await user.call(listPosts)).items.at(-1);
      expect(post).toMatchObject({ text: 'A kept post', replyCount: 1 });
      expect((await page.request.get(post.imageUrl)).ok()).toBe(true);

      // The phone holds a session, a practice answer in its outbox, and a test with one of its two answers unsent.
      await page.goto(`/app/attempts/${(await testOf('TOPIC')).running.id}`);
      await expectQuestion(page, 2);
      await expect(option(page, 0)).toBeChecked();
      await submitTest(page);
      await expect.poll(async () => (await testOf('TOPIC')).attempts[0]?.score).toBe(6);
      await expect.poll(async () => (await topicOf(user, 'kept')).done).toBe(2);
    });
  }
}
