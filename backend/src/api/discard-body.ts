import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream/promises';
import pLimit from 'p-limit';

const TURN_MS = 200;

const inTurn = pLimit(1);

/**
 * Reads a refused body away, since many callers see no answer until they have sent it all. Node
 * would read any number at once, at full speed, and leave no time for other calls.
 */
export function discardBody(body: IncomingMessage) {
  if (body.complete) return;
  // Node leaves a body alone once something has begun to read it.
  body.pause().read();
  void inTurn(async () => {
    if (body.socket.destroyed) return;
    await finished(body.resume(), { signal: AbortSignal.timeout(TURN_MS) });
  }).catch(() => {});
}
