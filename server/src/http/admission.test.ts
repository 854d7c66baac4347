import { once } from 'node:events';
import { Agent, createServer, get } from 'node:http';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { admitInTurn, MOST_QUEUED } from './admission';

let server, crowd, read;

beforeEach(async () => {
  [crowd, read] = [{ queued: 0, arrivals: 0 }, []];
  server = createServer((request, response) => {
    read.push(request.url);
    if (request.url === '/fills-the-queue') crowd.queued = MOST_QUEUED;
    response.end('ok');
  });
  admitInTurn(server, crowd);
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterEach(() => {
  vi.useRealTimers();
  server.closeAllConnections();
  server.close();
});

const address = () => ({ host: '127.0.0.1', port: server.address().port });

async function ask(path, agent = new Agent()) {
  const [response] = await once(get({ ...address(), path, agent }), 'response');
  await once(response.resume(), 'end');
  return response.statusCode;
}

it('reads no request, on an old connection or a new one, until the queue has room', async () => {
  const kept = new Agent({ keepAlive: true, maxSockets: 1 });
  await ask('/fills-the-queue', kept);
  const waiting = [ask('/old', kept), ask('/new')];
  await expect.poll(() => crowd.arrivals).toBe(2);
  await sleep(100);
  expect(read).toEqual(['/fills-the-queue']);

  crowd.queued = MOST_QUEUED - 1;
  expect(await Promise.all(waiting)).toEqual([200, 200]);
  expect(read).toEqual(['/fills-the-queue', '/old', '/new']);
});

it('is not held up by connections that stay silent or go away', async () => {
  crowd.queued = MOST_QUEUED;
  const others = Array.from({ length: 150 }, () => connect(address()));
  await expect.poll(() => crowd.arrivals).toBe(150);
  for (const socket of others.slice(0, 30)) socket.destroy();
  const waiting = ask('/last');
  await expect.poll(() => crowd.arrivals).toBe(151);

  crowd.queued = 0;
  expect(await waiting).toBe(200);
  for (const socket of others) socket.destroy();
});

it('empties the backlog of new connections before it reads the held ones', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  crowd.queued = MOST_QUEUED;
  const waiting = ask('/held');
  // Not `expect.poll`, which moves the fake clock and so ends the wait for a lull.
  await once(server, 'connection');
  const arrivalsWhenRead = once(server, 'request').then(() => crowd.arrivals);

  const others = Array.from({ length: 100 }, () => connect(address()));
  crowd.queued = 0;
  expect(await arrivalsWhenRead).toBe(101);
  expect(await waiting).toBe(200);
  for (const socket of others) socket.destroy();
});
