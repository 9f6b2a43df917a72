const PIECE_BYTES = 2_000_000;

/** Gathers a ZIP's many small chunks into pieces that are worth a write, all in one buffer. */
export function inPieces(write: (bytes: Uint8Array) => void) {
  const piece = new Uint8Array(PIECE_BYTES);
  let held = 0;
  function flush() {
    if (held > 0) write(piece.subarray(0, held));
    held = 0;
  }
  function add(chunk: Uint8Array) {
    if (held + chunk.length > PIECE_BYTES) flush();
    if (chunk.length > PIECE_BYTES) return write(chunk);
    piece.set(chunk, held);
    held += chunk.length;
  }
  return { add, flush };
}
