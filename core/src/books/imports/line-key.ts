const BYTES = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));

const hex = (lane: number) =>
  `${BYTES[lane >>> 24]}${BYTES[(lane >>> 16) & 255]}${BYTES[(lane >>> 8) & 255]}${BYTES[lane & 255]}`;
const stir = (lane: number, by: number) => Math.imul(lane ^ (lane >>> 15), by);

/**
 * 64 bits that stand for a line, written as the end of a UUID. A cryptographic hash would take most
 * of an import's time on a phone, and nobody gains by forging a key in their own books. Stored ids
 * depend on every step here, so it never changes.
 */
export function lineKey(cause: string): string {
  let high = 0x811c9dc5;
  let low = 0x2545f491;
  for (let at = 0; at < cause.length; at += 2) {
    const pair = cause.charCodeAt(at) | (cause.charCodeAt(at + 1) << 16);
    high = stir(high ^ pair, 0x85ebca6b);
    low = stir(low + pair, 0xc2b2ae35) ^ high;
  }
  const digits = hex(stir(high ^ stir(low, 0x27d4eb2f), 0x165667b1)) + hex(stir(low, 0x9e3779b1));
  return `${digits.slice(0, 4)}-${digits.slice(4)}`;
}
