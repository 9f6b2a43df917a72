// Runs in the service worker. A page that loaded without it asks to be served by it from now on.
self.addEventListener('message', (event) => {
  if (event.data?.type === 'CLAIM') event.waitUntil(self.clients.claim());
});
