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
