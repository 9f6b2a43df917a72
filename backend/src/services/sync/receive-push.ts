import { safeParse } from 'secure-json-parse';
import * as z from 'zod';

import { formatCount, sumOf } from '@bookkeeping/core/model';
import { FORMAT, MAX_PUSH_ROWS, UPDATE_NEEDED } from '@bookkeeping/core/sync';
import { deviceName } from '@bookkeeping/core/sync/server';

import { ApiError, invalidRequest } from '../../errors';
import { TooHeavy } from '../../limits';
import type { TaskContext } from '../../task-context';

const rowsByTable = z.record(z.string().max(64), z.array(z.unknown()));

export const pushBodySchema = z.object({
  changes: rowsByTable,
  refill: z.boolean().optional(),
  format: z
    .int()
    .optional()
    .describe('The format of the rows. A newer one than the server’s is refused'),
  device: deviceName.optional().describe('What history calls the sender'),
});

const [COMMA, BRACKET, BRACE] = Buffer.from(',[{');

/** About how many values some JSON holds, told without the cost of reading it. */
function countValues(json: Uint8Array) {
  let count = 0;
  for (let at = 0; at < json.length; at++) {
    const byte = json[at];
    if (byte === COMMA || byte === BRACKET || byte === BRACE) count++;
  }
  return count;
}

const sendLess = () => new TooHeavy('This push holds too many values. Send it in smaller parts.');

/** Takes a push's body and gives its answer's, since reading and writing them is half the work. */
export async function receivePush(
  { books, limits }: TaskContext,
  userId: string,
  body: Uint8Array,
): Promise<string> {
  if (body.length > limits.pushBytes || countValues(body) > limits.pushValues) throw sendLess();
  const { data: push, error } = pushBodySchema.safeParse(safeParse(new TextDecoder().decode(body)));
  if (error) throw invalidRequest(error.issues[0]?.path.join('.'), error.issues[0]?.message);
  // This server would drop the fields that it does not know.
  if ((push.format ?? 0) > FORMAT) throw new ApiError(409, 'server_too_old', UPDATE_NEEDED.server);

  const rows = sumOf(Object.values(push.changes), ({ length }) => length);
  if (rows > MAX_PUSH_ROWS) {
    const message = `Send at most ${formatCount(MAX_PUSH_ROWS)} rows in one call.`;
    throw new ApiError(413, 'too_many_rows', message);
  }
  if (rows > limits.pushRows) throw sendLess();
  return JSON.stringify(await books.push(userId, push));
}
