// The build puts this before Angular's service worker, with the name of the app's script. See one-script.js for why.
/* global self, caches, APP_SCRIPT */
{
  const PREFIX = 'banquet-script ';
  const url = new URL(APP_SCRIPT, self.location).href;
  const cacheName = PREFIX + APP_SCRIPT;

  self.addEventListener('install', (event) => event.waitUntil(caches.open(cacheName).then((cache) => cache.add(url))));

  self.addEventListener('activate', (event) => {
    const isStale = (name) => name.startsWith(PREFIX) && name !== cacheName;
    event.waitUntil(
      caches.keys().then((names) => Promise.all(names.filter(isStale).map((name) => caches.delete(name)))),
    );
  });

  // An older version's script, which an open tab may still ask for, is left to Angular's worker.
  self.addEventListener('fetch', (event) => {
    if (event.request.url !== url) return;
    event.stopImmediatePropagation();
    event.respondWith(
      caches.match(url, { cacheName, ignoreVary: true }).then((cached) => cached ?? fetch(event.request)),
    );
  });
}
