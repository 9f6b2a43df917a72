import {
  pullAnswerSchema,
  pushAnswerSchema,
  TransportError,
  type SyncTransport,
} from '@bookkeeping/core/sync';

import { ApiError } from './api-error';
import { TRANSFER_TIMEOUT_MS, type Api } from './http';

// A held call that is this far overdue has lost its connection.
const WAIT_GRACE_MS = 30_000;

function fail(error: unknown): never {
  if (!(error instanceof ApiError)) throw error;
  throw new TransportError(error.message, error.status ?? undefined);
}

/** `device` is what history calls this device. */
export function createSyncTransport(api: Api, device?: string): SyncTransport {
  const sync = { url: '/sync', timeout: TRANSFER_TIMEOUT_MS };
  let waiting = new AbortController();
  const heldFor = (seconds = 0) =>
    seconds > 0 && { signal: waiting.signal, timeout: seconds * 1000 + WAIT_GRACE_MS };

  return {
    push: (request) =>
      api
        .call(pushAnswerSchema, { ...sync, method: 'post', data: { ...request, device } })
        .catch(fail),
    pull: (params) =>
      api.call(pullAnswerSchema, { ...sync, params, ...heldFor(params.wait) }).catch(fail),
    stopWaiting() {
      waiting.abort();
      waiting = new AbortController();
    },
  };
}
