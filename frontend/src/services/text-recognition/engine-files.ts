import { sumOf } from '@bookkeeping/core/model';

import type { PaddleModels } from './paddle';

type EngineFiles = PaddleModels & { runtime: Uint8Array };

/** Filled in by the web build. An address holds the hash of its file. */
declare const ENGINE_FILES: Record<keyof EngineFiles, { url: string; size: number }>;

/** Downloads the runtime and the models on first use, and keeps them for use offline. */
export async function loadEngineFiles(onDownload: (share: number) => void): Promise<EngineFiles> {
  const files = Object.values(ENGINE_FILES);
  const totalSize = sumOf(files, ({ size }) => size);
  // Plain http and some private windows have no such cache; the browser's own one still helps.
  const cache = await globalThis.caches?.open('text-recognition').catch(() => undefined);
  let received = 0;

  async function download(url: string): Promise<Response> {
    const { ok, body, status } = await fetch(url);
    if (!ok || !body) throw new Error(`${url} answered ${status}`);
    const counter = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, stream) {
        onDownload((received += chunk.length) / totalSize);
        stream.enqueue(chunk);
      },
    });
    const file = await new Response(body.pipeThrough(counter)).blob();
    // With the disk full, this scan still works.
    await cache?.put(url, new Response(file)).catch(() => undefined);
    return new Response(file);
  }

  async function load({ url }: { url: string }) {
    const response = (await cache?.match(url)) ?? (await download(url));
    return new Uint8Array(await response.arrayBuffer());
  }

  const [runtime, detection, recognition, dictionary] = await Promise.all([
    load(ENGINE_FILES.runtime),
    load(ENGINE_FILES.detection),
    load(ENGINE_FILES.recognition),
    load(ENGINE_FILES.dictionary),
  ]);
  for (const kept of (await cache?.keys()) ?? []) {
    if (!files.some(({ url }) => kept.url.endsWith(url))) await cache?.delete(kept);
  }
  return { runtime, detection, recognition, dictionary };
}
