import { Workbox } from 'workbox-window';

const CHECK_EVERY_MS = 60 * 60 * 1000;

/**
 * Once the page has loaded, stores the whole web client so that it opens with no network. A newer
 * version waits until the user applies it or closes every tab, so no page runs half of each.
 */
export function installForOffline(onUpdate: (apply: () => void) => void): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;

  const worker = new Workbox('/service-worker.js');
  worker.addEventListener('waiting', () => onUpdate(() => worker.messageSkipWaiting()));

  // Every tab follows, since the old version's files are gone. One with an unsaved form asks first.
  let isControlled = navigator.serviceWorker.controller !== null;
  navigator.serviceWorker.addEventListener('controllerchange', () => {
    if (isControlled) location.reload();
    isControlled = true;
  });

  // The first visit, a forced reload and a load that overlaps the install all bypass the worker,
  // and their screens could not be fetched once offline.
  void navigator.serviceWorker.ready.then(({ active }) => active?.postMessage({ type: 'CLAIM' }));

  // Offline, or with workers turned off, the app still runs; the next visit tries again.
  const ignore = () => {};
  worker.register().catch(ignore);
  setInterval(() => worker.update().catch(ignore), CHECK_EVERY_MS);
}
