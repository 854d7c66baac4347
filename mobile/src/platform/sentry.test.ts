import * as Sentry from '@sentry/react-native';
import { startSentry } from './sentry';

const mockEnvelopes = [];

// The real SDK, with only its last step, the sending, replaced.
jest.mock('@sentry/react-native', () => {
  // It starts a timer as it loads, which would hold Jest open.
  jest.useFakeTimers();
  const real = jest.requireActual('@sentry/react-native');
  jest.useRealTimers();
  const transport = () => ({
    send: async (envelope) => mockEnvelopes.push(envelope),
    flush: async () => true,
  });
  return { ...real, init: (options) => real.init({ ...options, transport, enableNative: false }) };
});
// In development the SDK would ask Metro for the stack's source.
global.__DEV__ = false;

const sentry = startSentry('http://key@127.0.0.1/1');
afterAll(() => Sentry.close());

async function outgoing(raise) {
  mockEnvelopes.length = 0;
  raise();
  await Sentry.flush();
  const [[, [[, event]]]] = mockEnvelopes;
  return { event, text: JSON.stringify(mockEnvelopes) };
}

test('a report has the user id and the stack, and no post text, token or query', async () => {
  sentry.identify('user-1');
  Sentry.addBreadcrumb({ category: 'console', message: 'PRIVATE post' });
  Sentry.addBreadcrumb({ type: 'http', data: { url: '/compose?text=PRIVATE' } });
  Sentry.setExtra('draft', 'PRIVATE post');
  const error = Object.assign(new TypeError('Cannot draw "PRIVATE post\nPRIVATE@file://notes/a.js\n"'), {
    cause: new Error('Bearer PRIVATE'),
    config: { headers: { Authorization: 'Bearer PRIVATE' }, data: '{"text":"PRIVATE post"}' },
  });
  error.stack += '\n    at draw (http://127.0.0.1/app/compose?text=PRIVATE:1:2)';

  const { event, text } = await outgoing(() => sentry.report(error));
  expect(text).not.toContain('PRIVATE');
  expect(event.user).toEqual({ id: 'user-1' });
  expect(event.exception.values.find(({ type }) => type === 'TypeError').stacktrace.frames).toContainEqual(
    expect.objectContaining({ function: 'draw', lineno: 1 }),
  );
});

test('a thrown object gives nothing away, and a user who has left is not named', async () => {
  sentry.identify(undefined);
  const { text } = await outgoing(() => sentry.report({ text: 'PRIVATE post' }));
  expect(text).not.toMatch(/PRIVATE|user-1/);
});
