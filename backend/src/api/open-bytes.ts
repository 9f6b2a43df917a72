import type { FastifyReply, FastifyRequest } from 'fastify';
import { Readable } from 'node:stream';

import { BATCH_BYTES, MB } from '@bookkeeping/core/model';

import type { Api } from './types';
import { MINUTE_MS } from '../clock';
import { ApiError, serverBusy } from '../errors';

const ACCOUNT_BYTES = 48 * MB;
const SERVER_BYTES = 128 * MB;
/** What an account may hold even when the server's share is used up: enough for the app to sync. */
const ASSURED_BYTES = 2 * BATCH_BYTES;

const BYTES_PER_CALL = 32 * 1024;
const BYTES_PER_STREAM = 128 * 1024;
const SILENCE_MS = 2 * MINUTE_MS;

const tooManyOpen = () =>
  new ApiError(429, 'too_many_open', 'This account has too much under way. Try again in a moment.');

/** A body that states no length may be as long as its route allows. One past that is never read. */
function bodyBytes({ headers, routeOptions: { bodyLimit } }: FastifyRequest) {
  if (headers['transfer-encoding']) return bodyLimit;
  const stated = Number(headers['content-length'] ?? 0);
  return stated > bodyLimit ? 0 : stated;
}

/** An answer that waits behind another on its connection never hears that the connection closed. */
function whenOver({ raw, request: { socket } }: FastifyReply, listener: () => void) {
  const end = () => {
    for (const emitter of [raw, socket]) emitter.off('close', end);
    listener();
  };
  for (const emitter of [raw, socket]) emitter.on('close', end);
}

/** Bounds the memory that an account's open calls hold: their bodies, and their unread answers. */
export function limitOpenBytes(api: Api) {
  const byAccount = new Map<string, number>();
  let total = 0;

  function add(userId: string, bytes: number) {
    const held = (byAccount.get(userId) ?? 0) + bytes;
    total += bytes;
    if (held > 0) byAccount.set(userId, held);
    else byAccount.delete(userId);
  }

  /** Gives the function that lets go again. */
  function hold(userId: string, bytes: number) {
    const held = (byAccount.get(userId) ?? 0) + bytes;
    if (held > ACCOUNT_BYTES) throw tooManyOpen();
    if (held > ASSURED_BYTES && total + bytes > SERVER_BYTES) throw serverBusy();
    add(userId, bytes);
    return () => add(userId, -bytes);
  }

  const bodies = new WeakMap<FastifyRequest, () => void>();
  function releaseBody(request: FastifyRequest) {
    bodies.get(request)?.();
    bodies.delete(request);
  }

  api.addHook('onRequest', async (request, reply) => {
    if (request.socket.destroyed) return reply.hijack();
    bodies.set(request, hold(request.userId, BYTES_PER_CALL + bodyBytes(request)));
    reply.raw.setTimeout(SILENCE_MS);
    // A body that arrived whole is held until its work is done, even if its caller hangs up.
    whenOver(reply, () => request.raw.readableEnded || releaseBody(request));
  });

  api.addHook('onSend', async (request, reply, answer) => {
    releaseBody(request);
    const bytes = typeof answer === 'string' ? answer.length : BYTES_PER_STREAM;
    if (!answer || bytes <= BYTES_PER_CALL || request.socket.destroyed) return;
    // A file that is refused here would otherwise stay open.
    if (answer instanceof Readable) whenOver(reply, () => answer.destroy());
    whenOver(reply, hold(request.userId, bytes));
  });
}
