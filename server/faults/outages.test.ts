import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { getMe, signInByEmail } from '@mba/domain/api/account';
import { startAttempt } from '@mba/domain/api/attempts';
import { LIMITS } from '@mba/domain/limits';
import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { addTest } from '../src/testing/papers';
import { freePort } from '../src/testing/postgres';
import { COMMAND } from '../src/testing/process';
import { remoteClient } from '../src/testing/remote';
import { openSocket } from '../src/testing/socket';
import { inCheckout } from '../src/testing/storage';
import { prepareRush } from './rush';
import { ENGINES, postgresForSuite, setStage } from './stage';

const postgres = await postgresForSuite();

it('answers 503 while PostgreSQL restarts under load, and then carries on with nothing lost', async () => {
  const stage = await setStage('postgresql', postgres);
  const rush = await prepareRush(stage);
  const server = await stage.launch();
  for (let restarts = 0; restarts < 3; restarts++) {
    await rush.progress();
    await postgres.crash();
    const { status } = await fetch(`${server.origin}/health`);
    await postgres.start();
    expect(status).toBe(503);
  }
  await rush.finish();
  expect((await server.stop()).code).toBe(0);
  await rush.expectAllKeptOnce();
});

it('stops with a clear message when the disk fills under load, and starts again with nothing lost', async () => {
  const stage = await setStage('embedded', postgres);
  const rush = await prepareRush(stage);
  const words = ['--import', inCheckout('server/faults/full-disk.js'), COMMAND, 'serve', '--local'];
  const first = await stage.launch({}, words);
  await rush.progress();
  const { code, output } = await first.stop('SIGUSR2');
  expect(output.trim().split('\n').at(-1)).toMatch(/^The disk that holds \S+ is full or failing; make room/);
  expect(code).toBe(1);
  const second = await stage.launch();
  await rush.finish();
  await second.stop();
  await rush.expectAllKeptOnce();
});

describe.each(ENGINES)('on %s', (engine) => {
  it('asks for a retry while the mail server is away, and signs in once it is back', async () => {
    const stage = await setStage(engine, postgres);
    const { token, id } = await stage.inside.signIn();
    const port = await freePort();
    const server = await stage.launch({ SMTP_URL: `smtp://127.0.0.1:${port}` }, [COMMAND, 'serve']);
    const { call } = remoteClient(server.origin, token);
    const email = 'waiting@example.com';
    for (let tries = 0; tries <= LIMITS.codesPerHour; tries++)
      await expect(call(signInByEmail, { body: { email } })).rejects.toThrow(
        '503 We could not send the e-mail.',
      );
    expect(await call(getMe)).toMatchObject({ id });

    let letter = '';
    const mail = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      onData: (stream, _, done) => text(stream).then((whole) => ((letter = whole), done())),
    });
    await once(mail.listen(port, '127.0.0.1'), 'listening');
    onTestFinished(() => void mail.close());
    await call(signInByEmail, { body: { email } });
    const [, code] = /code is (\d{6})/.exec(letter);
    expect(await call(signInByEmail, { body: { email, code } })).toMatchObject({ user: { email } });
    expect(server.output()).not.toMatch(new RegExp(`\\b${code}\\b`));
  });

  it('finishes a submission that SIGTERM finds half sent, closes its sockets and exits', async () => {
    const stage = await setStage(engine, postgres);
    const [user, test] = [await stage.inside.signIn(), await addTest(stage.inside)];
    const { id } = await user.call(startAttempt, { params: { id: test.id } });
    const server = await stage.launch();
    const socket = await openSocket(server.origin, user.token);
    const submission = request(`${server.origin}/attempts/${id}/submit`, {
      method: 'POST',
      agent: new Agent({ keepAlive: true }),
      headers: { authorization: `Bearer ${user.token}`, expect: '100-continue' },
    });
    await once(submission, 'continue');
    submission.write('{"answers":');
    const ended = server.stop();
    await socket.closed;
    submission.end(`{"${test.questionIds[0]}":0}}`);
    const [response] = await once(submission, 'response');
    expect(await json(response)).toMatchObject({ state: 'SCORED', score: 3 });
    // A connection that is kept alive must not hold the exit for its whole minute.
    expect(await Promise.race([ended, sleep(15_000, 'still running', { ref: false })])).toMatchObject({
      code: 0,
    });
  });

  it('drains on SIGTERM under load with no failure', async () => {
    const stage = await setStage(engine, postgres);
    const rush = await prepareRush(stage);
    const first = await stage.launch();
    await rush.progress();
    expect(await first.stop()).toEqual({ code: 0, output: expect.not.stringContaining('"level":50') });
    const second = await stage.launch();
    await rush.finish();
    await second.stop();
    await rush.expectAllKeptOnce();
  });
});
