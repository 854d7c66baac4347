/* global self, caches, fetch, Request, RELEASE, FILES */
// add-service-worker.mts puts RELEASE, and FILES with each one's hash, in front of this.

const CACHE_PREFIX = 'mba-app-';
const CACHE = CACHE_PREFIX + RELEASE;
/** A page of the release before may still be open, in mid-test, and ask for one of its own chunks. */
const RELEASES_KEPT = 2;

async function install() {
  const cache = await caches.open(CACHE);
  try {
    // All or nothing, and checked by hash: a deployment in mid-download leaves the old release serving.
    await cache.addAll(
      Object.entries(FILES).map(([path, integrity]) => new Request(path, { integrity, cache: 'no-cache' })),
    );
  } catch (error) {
    if ((await cache.keys()).length === 0) await caches.delete(CACHE);
    throw error;
  }
  // Open pages are never reloaded; the next load gets this release.
  await self.skipWaiting();
}

async function activate() {
  const older = (await caches.keys()).filter((name) => name.startsWith(CACHE_PREFIX) && name !== CACHE);
  await Promise.all(older.slice(0, 1 - RELEASES_KEPT).map((name) => caches.delete(name)));
  await self.clients.claim();
}

async function respond(request) {
  const wanted = request.mode === 'navigate' ? 'index.html' : request;
  const found =
    (await caches.match(wanted, { cacheName: CACHE, ignoreVary: true })) ??
    (await caches.match(request, { ignoreVary: true }));
  return found ?? fetch(request);
}

self.addEventListener('install', (event) => event.waitUntil(install()));
self.addEventListener('activate', (event) => event.waitUntil(activate()));
self.addEventListener('fetch', (event) => {
  // The API lies outside the scope, and is never cached here.
  const { method, url } = event.request;
  if (method === 'GET' && url.startsWith(self.registration.scope)) event.respondWith(respond(event.request));
});
