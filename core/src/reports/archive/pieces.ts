import { sumOf } from '../../model';

const PIECE_BYTES = 2_000_000;

/** Gathers a ZIP's many small chunks into pieces that are worth a write. */
export function inPieces(write: (bytes: Uint8Array) => void) {
  let chunks: Uint8Array[] = [];
  let held = 0;
  function flush() {
    const piece = joined(chunks);
    [chunks, held] = [[], 0];
    write(piece);
  }
  function add(chunk: Uint8Array) {
    chunks.push(chunk);
    held += chunk.length;
    if (held >= PIECE_BYTES) flush();
  }
  return { add, flush };
}

function joined(chunks: readonly Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(sumOf(chunks, ({ length }) => length));
  let offset = 0;
  for (const chunk of chunks) {
    whole.set(chunk, offset);
    offset += chunk.length;
  }
  return whole;
}
