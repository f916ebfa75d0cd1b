/* global BUILD, SHELL -- scripts/build-web.mjs puts both in front: the build's name, and the files that all screens need */

// Keeps the web app's own files, so that it starts with no connection. It leaves every other request alone.

const CACHE = `app-${BUILD}`;
const APP_PAGE = /^\/(app(\/|$)|$)/;
const HASHED_FILE = /^\/(_expo|assets)\//;
/** A kept page that the server confirmed this lately shows without waiting. An upgrade then applies on the next start. */
const TRUSTED_MS = 24 * 60 * 60 * 1000;
/** Any other waits this long for the server's. */
const PATIENCE_MS = 3000;

async function install() {
    const cache = await caches.open(CACHE);
    await cache.addAll(['/', ...SHELL]);
    await self.skipWaiting();
}

async function activate() {
    const others = (await caches.keys()).filter((name) => name !== CACHE);
    await Promise.all(others.map((name) => caches.delete(name)));
    await self.clients.claim();
}

/** The server's page. It is kept only if it is this build's, since another would need files that are not here. */
async function confirmPage(cache) {
    const reply = await fetch('/');
    if (!reply.ok) throw new Error(`The server answered ${reply.status}`);
    if ((await reply.clone().text()).includes(BUILD)) await cache.put('/', reply.clone());
    return reply;
}

async function appPage(event) {
    const cache = await caches.open(CACHE);
    const kept = await cache.match('/');
    if (!kept) return fetch(event.request);
    const latest = confirmPage(cache).catch(() => kept);
    event.waitUntil(latest);
    if (Math.abs(Date.now() - Date.parse(kept.headers.get('Date'))) < TRUSTED_MS) return kept;
    return Promise.race([latest, new Promise((resolve) => setTimeout(resolve, PATIENCE_MS, kept))]);
}

async function hashedFile(event) {
    const cache = await caches.open(CACHE);
    const kept = await cache.match(event.request, { ignoreVary: true });
    if (kept) return kept;
    const reply = await fetch(event.request);
    // A Wi-Fi portal's page is not the file.
    const isOurs = reply.ok && reply.headers.get('Cache-Control')?.includes('immutable');
    if (isOurs) event.waitUntil(cache.put(event.request, reply.clone()));
    return reply;
}

self.addEventListener('install', (event) => event.waitUntil(install()));
self.addEventListener('activate', (event) => event.waitUntil(activate()));
self.addEventListener('fetch', (event) => {
    const { origin, pathname } = new URL(event.request.url);
    if (origin !== self.location.origin || event.request.method !== 'GET') return;
    if (event.request.mode === 'navigate' && APP_PAGE.test(pathname)) event.respondWith(appPage(event));
    else if (HASHED_FILE.test(pathname)) event.respondWith(hashedFile(event));
});
