import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { afterAll, expect, it } from 'vitest';
import { rateLimits } from '../db/schema/operations';
import { FEATURES } from '../features';
import { seededRandom } from '../testing/crowd';
import { validRequest } from '../testing/samples';
import { oddUrlParts, spoiledBodies, spoiledUploads } from '../testing/spoiling';
import { serverForSuite } from '../testing/suite';

const folder = mkdtempSync(join(tmpdir(), 'mba-site-'));
const site = join(folder, 'site');
mkdirSync(join(site, 'assets/fonts'), { recursive: true });
writeFileSync(join(site, 'index.html'), 'The page');
writeFileSync(join(folder, 'private.txt'), 'Not for the web');
afterAll(() => rmSync(folder, { recursive: true }));

const server = await serverForSuite({ folders: { app: site, admin: site } });
const ROUTES = FEATURES.flatMap(({ routes }) => routes).map(({ endpoint }) => [
  `${endpoint.method} ${endpoint.path}`,
  endpoint,
]);

/** The routes whose sample is well formed but cannot succeed here, and why. */
const REFUSED = {
  'POST /auth/apple': 'not set up',
  'POST /auth/apple/nonce': 'not set up',
  'POST /admin/api/tests/:id/publish': 'is a draft',
};

function* spoiled(endpoint, { params, query = {}, body, file }, ids) {
  const random = seededRandom(2027);
  const urlOf = (path, search) =>
    `${endpoint.path.replace(/:(\w+)/g, (_, name) => path[name])}?${Object.entries(search)
      .map((pair) => pair.join('='))
      .join('&')}`;
  const plain = Object.fromEntries(
    Object.entries(query).map(([name, value]) => [name, encodeURIComponent(value)]),
  );
  const valid = { url: urlOf(params, plain), type: 'application/json', payload: JSON.stringify(body) };
  for (const odd of oddUrlParts(ids)) {
    for (const name of Object.keys(params)) yield { ...valid, url: urlOf({ ...params, [name]: odd }, plain) };
    for (const name of Object.keys(query)) yield { ...valid, url: urlOf(params, { ...plain, [name]: odd }) };
  }
  if (file)
    for (const [type, payload] of spoiledUploads(file.content, random)) yield { ...valid, type, payload };
  if (body) for (const payload of spoiledBodies(body, ids, random)) yield { ...valid, payload };
  for (const type of ['multipart/form-data', 'multipart/form-data; boundary=a', 'text/html; charset=x', '/'])
    yield { ...valid, type, payload: '{' };
}

it.each(ROUTES)('%s takes a good request, and answers each bad one in words', async (name, endpoint) => {
  await server.core.db.delete(rateLimits);
  const { client, request, ids } = await validRequest(server, endpoint);
  const faults = [];
  const sendGood = async () => {
    const { status, message } = await client.send(endpoint, request);
    expect(status === 200 ? 'taken' : message).toContain(REFUSED[name] ?? 'taken');
  };
  await sendGood();
  for (const { url, type, payload } of spoiled(endpoint, request, ids)) {
    const headers = { authorization: `Bearer ${client.token}`, 'content-type': type };
    const send = () => server.http.inject({ method: endpoint.method, url, headers, payload });
    let response = await send();
    // A spent allowance would hide what lies behind it.
    if (response.statusCode === 429) response = await server.core.db.delete(rateLimits).then(send);
    const { statusCode: status } = response;
    if (status === 200 || (status < 500 && /^\{"message":"[^"].*"\}$/s.test(response.body))) continue;
    faults.push(`${url.slice(0, 200)} ${String(payload).slice(0, 400)} → ${status} ${response.body}`);
  }
  expect(faults.slice(0, 5)).toEqual([]);
});

it.each(['/app', '/admin'])('serves only its own files under %s, however odd the path', async (prefix) => {
  const { port } = new URL(await server.listen());
  const paths = [
    ...[
      '../private.txt',
      '..%2fprivate.txt',
      '%2e%2e/private.txt',
      '..\\private.txt',
      `${folder}/private.txt`,
    ],
    ...[
      'assets/../../private.txt',
      'assets/',
      'assets/fonts',
      'assets/fonts/',
      'index.html/a.js',
      '/',
      '//a.js',
    ],
    ...[
      '%00.js',
      'assets/%00',
      '%.js',
      '%25.js',
      '%ff.js',
      `${'x'.repeat(5000)}.js`,
      '.env',
      'api/none',
      'a?%',
    ],
  ];
  const requests = [
    ...paths.map((path) => ({ path: `${prefix}/${path}` })),
    ...['bytes=99-', 'bytes=x'].map((range) => ({ path: `${prefix}/`, headers: { range } })),
    { path: `${prefix}/`, headers: { 'if-match': '"other"' } },
    { path: `${prefix}/${'x'.repeat(20_000)}` },
  ];
  for (const request of requests) {
    // Over a socket, because `inject` and `fetch` tidy a path first.
    const response = await new Promise((resolve) =>
      get({ host: '127.0.0.1', port, agent: false, ...request }, resolve),
    );
    const what = JSON.stringify(request).slice(0, 80);
    expect.soft(response.statusCode, what).toBeLessThan(500);
    expect
      .soft(await text(response), what)
      .toMatch(response.statusCode === 200 ? /^The page$/ : /"message":"\w/);
  }
});
