import { getAttempt, startAttempt } from '@mba/domain/api/attempts';
import type { TestUser } from '../server/src/testing/server';
import { addTest, test as base } from './support';

export const EMAIL = 'taker@example.com';

interface Fixtures {
  /** Starts a test as `EMAIL` and opens it in the player. */
  sit(
    testId: string,
  ): Promise<{ id: string; testId: string; user: TestUser; score(): Promise<number | null> }>;
  /** A ten-question test, open in the player, whose keys are all option 0. */
  taking: Awaited<ReturnType<Fixtures['sit']>>;
}

export const test = base.extend<Fixtures>({
  sit: async ({ server, openApp }, use) =>
    use(async (testId) => {
      const observer = await server.signIn(EMAIL);
      const { id } = await observer.call(startAttempt, { params: { id: testId } });
      return {
        id,
        testId,
        user: await openApp(`attempts/${id}`, { email: EMAIL }),
        score: async () => (await observer.call(getAttempt, { params: { id } })).score,
      };
    }),
  taking: async ({ server, sit }, use) => use(await sit((await addTest(server)).id)),
});
