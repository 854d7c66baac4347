import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { COMMAND, runNode } from '../src/testing/process';
import { prepareRush } from './rush';
import { ENGINES, postgresForSuite, setStage } from './stage';

const postgres = await postgresForSuite();

it.each(ENGINES)('loses and doubles nothing when killed twenty times under load (%s)', async (engine) => {
  const stage = await setStage(engine, postgres);
  const rush = await prepareRush(stage);
  for (let kills = 0; kills < 20; kills++) {
    const server = await stage.launch();
    await rush.progress();
    await server.stop('SIGKILL');
  }
  const server = await stage.launch();
  await rush.finish();
  await server.stop('SIGKILL');
  await rush.expectAllKeptOnce();
});

it('keeps its data folder to itself through a long stall', async () => {
  const stage = await setStage('embedded', postgres);
  const server = await stage.launch();
  process.kill(server.pid, 'SIGSTOP');
  await sleep(12_000);
  const second = runNode([COMMAND, 'serve', '--local'], { ...stage.inside.storage, PORT: '0' });
  const giveUp = setTimeout(() => second.child.kill('SIGKILL'), 30_000);
  expect(await second.ended).toEqual({ code: 1, output: expect.stringContaining('is in use by another') });
  clearTimeout(giveUp);
  process.kill(server.pid, 'SIGCONT');
  expect((await fetch(`${server.origin}/health`)).status).toBe(200);
});
