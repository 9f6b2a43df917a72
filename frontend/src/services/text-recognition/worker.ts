// Bundled on its own by the web build: it takes a JPEG's bytes and answers with `WorkerMessage`s.
import { env } from 'onnxruntime-web';

import { loadEngineFiles } from './engine-files';
import { loadPaddle, type Pixels } from './paddle';
import { ENGINE_FAILED, NEEDS_CONNECTION, type WorkerMessage } from './types';

const send = (message: WorkerMessage) => postMessage(message);

async function decode(jpeg: BlobPart): Promise<Pixels> {
  const bitmap = await createImageBitmap(new Blob([jpeg]));
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error('No canvas');
  context.drawImage(bitmap, 0, 0);
  return {
    width,
    height,
    data: new Uint8Array(context.getImageData(0, 0, width, height).data.buffer),
  };
}

async function answer(jpeg: BlobPart): Promise<WorkerMessage> {
  const files = await loadEngineFiles((share) =>
    send({ progress: { stage: 'downloading', share } }),
  ).catch(() => null);
  if (!files) return { error: NEEDS_CONNECTION };

  const onRead = (share: number) => send({ progress: { stage: 'reading', share } });
  onRead(0);
  env.wasm.wasmBinary = files.runtime;
  const recognize = await loadPaddle(files);
  return { fragments: await recognize(await decode(jpeg), onRead) };
}

onmessage = ({ data }: MessageEvent<BlobPart>) =>
  answer(data).then(send, (error: unknown) => {
    console.error(error);
    send({ error: ENGINE_FAILED });
  });
