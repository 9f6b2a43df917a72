import path from 'node:path';
import { generateSW } from 'workbox-build';

const API_PATHS =
  /^\/(auth|account|sync|imports|books|media|billing|tables|estimate|health|docs)(\/|\?|$)/;

/** Writes the worker that lets every screen open with no network. */
export async function addServiceWorker(folder) {
  const { warnings } = await generateSW({
    swDest: path.join(folder, 'service-worker.js'),
    globDirectory: folder,
    // Not the text recognition models: they are 30 MB, and are kept after the first scan instead.
    globPatterns: ['**/*.{html,js,css,ttf,png,svg,webmanifest}'],
    maximumFileSizeToCacheInBytes: 5_000_000,
    // A name that holds a hash can come from the browser's cache, so nothing is downloaded twice.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [API_PATHS],
    importScripts: ['claim-pages.js'],
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
