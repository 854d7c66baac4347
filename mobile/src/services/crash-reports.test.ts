import * as Sentry from '@sentry/react-native';
import { expireSession, startSession } from '@/src/stores/session';
import { aUser } from '@/testing';
import { reportCrash, startCrashReports } from './crash-reports';

const DSN = 'http://key@127.0.0.1/1';
const fault = new TypeError('Cannot draw "PRIVATE post"');

beforeEach(async () => {
  jest.clearAllMocks();
  process.env.EXPO_PUBLIC_SENTRY_DSN = DSN;
  await startSession({ token: 'first', user: aUser() });
});
afterEach(() => {
  delete process.env.EXPO_PUBLIC_SENTRY_DSN;
});

test('with a DSN, Sentry starts and knows whoever is signed in by id alone', async () => {
  startCrashReports();
  // A crash can come before the SDK has loaded.
  await reportCrash(fault);
  expect(Sentry.init.mock.calls).toMatchObject([[{ dsn: DSN, sendDefaultPii: false, maxBreadcrumbs: 0 }]]);
  expect(Sentry.captureException.mock.calls).toEqual([[fault]]);

  await expireSession('first');
  await startSession({ token: 'second', user: aUser({ id: 'user-2' }) });
  expect(Sentry.setUser.mock.calls).toEqual([[{ id: 'user-1' }], [null], [{ id: 'user-2' }]]);
});

test('what it sends keeps the user id and loses the text of a post', async () => {
  startCrashReports();
  await reportCrash(fault);
  const [{ beforeSend }] = Sentry.init.mock.lastCall;
  const sent = beforeSend({
    user: { id: 'user-1', email: 'PRIVATE@example.com' },
    message: fault.message,
    exception: { values: [{ type: fault.name, value: fault.message }] },
    request: { url: '/app/compose?text=PRIVATE', data: { text: 'PRIVATE post' } },
    breadcrumbs: [{ message: 'PRIVATE post' }],
    contexts: { draft: { text: 'PRIVATE post' } },
  });
  expect(sent).toMatchObject({ user: { id: 'user-1' }, exception: { values: [{ type: 'TypeError' }] } });
  expect(JSON.stringify(sent)).not.toContain('PRIVATE');
});

test('an SDK that fails to start does not stop the app', async () => {
  Sentry.init.mockImplementationOnce(() => {
    throw new Error('No native module');
  });
  startCrashReports();
  await expect(reportCrash(fault)).resolves.toBeUndefined();
  expect([Sentry.init.mock.calls.length, Sentry.captureException.mock.calls.length]).toEqual([1, 0]);
});
