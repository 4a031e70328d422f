// The build puts this before Angular's service worker, with the names of the app's scripts. See classic-scripts.js for why.
/* global self, caches, APP_SCRIPTS */
{
  const PREFIX = 'banquet-script ';
  const urls = APP_SCRIPTS.map((script) => new URL(script, self.location).href);
  const cacheName = PREFIX + APP_SCRIPTS.join(' ');

  self.addEventListener('install', (event) =>
    event.waitUntil(caches.open(cacheName).then((cache) => cache.addAll(urls))),
  );

  self.addEventListener('activate', (event) => {
    const isStale = (name) => name.startsWith(PREFIX) && name !== cacheName;
    event.waitUntil(
      caches.keys().then((names) => Promise.all(names.filter(isStale).map((name) => caches.delete(name)))),
    );
  });

  // An older version's script, which an open tab may still ask for, is left to Angular's worker.
  self.addEventListener('fetch', (event) => {
    const { url } = event.request;
    if (!urls.includes(url)) return;
    event.stopImmediatePropagation();
    event.respondWith(
      caches.match(url, { cacheName, ignoreVary: true }).then((cached) => cached ?? fetch(event.request)),
    );
  });
}

// Angular's own handler either reloads the page, losing what was typed, or leaves it where it is.
{
  /** The page takes the address from here, in web-notifications.ts, since iOS may open a closed app at its start page. */
  async function noteTap(path) {
    const cache = await caches.open('banquet-tap');
    await cache.put('/tap', new Response(JSON.stringify({ path, at: Date.now() })));
  }

  async function follow(path) {
    const noted = noteTap(path);
    const [page] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
    // Only the first thing done after a tap may bring an installed Android app to the front.
    await Promise.allSettled([page ? page.focus() : self.clients.openWindow(new URL(path, self.location).href), noted]);
    page?.postMessage({ tapped: path });
  }

  self.addEventListener('notificationclick', (event) => {
    event.stopImmediatePropagation();
    event.notification.close();
    event.waitUntil(follow(event.notification.data.onActionClick.default.url));
  });
}

// A browser may replace its push subscription while the app is closed. If this fails, the app's next start mends it.
{
  async function renew({ oldSubscription: old, newSubscription }) {
    if (!old) return;
    const renewed = newSubscription ?? (await self.registration.pushManager.subscribe(old.options));
    const body = JSON.stringify({ old, renewed });
    await fetch('/push/renew', { method: 'POST', headers: { 'content-type': 'application/json' }, body });
  }

  self.addEventListener('pushsubscriptionchange', (event) => event.waitUntil(renew(event)));
}
