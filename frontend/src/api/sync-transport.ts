import type { AxiosInstance, AxiosResponse } from 'axios';

import { TransportError, type SyncTransport } from '@bookkeeping/core/sync';

import { ApiError } from './api-error';
import { TRANSFER_TIMEOUT_MS } from './http';

// A held call that is this far overdue has lost its connection.
const WAIT_GRACE_MS = 30_000;

async function answerOf<T>(call: Promise<AxiosResponse<T>>): Promise<T> {
  try {
    return (await call).data;
  } catch (error) {
    if (error instanceof ApiError)
      throw new TransportError(error.message, error.status ?? undefined);
    throw error;
  }
}

export function createSyncTransport(api: AxiosInstance): SyncTransport {
  let waiting = new AbortController();

  return {
    push: (request) => answerOf(api.post('/sync', request, { timeout: TRANSFER_TIMEOUT_MS })),
    pull: (params) =>
      answerOf(
        api.get('/sync', {
          params,
          ...(params.wait
            ? { signal: waiting.signal, timeout: params.wait * 1000 + WAIT_GRACE_MS }
            : { timeout: TRANSFER_TIMEOUT_MS }),
        }),
      ),
    stopWaiting() {
      waiting.abort();
      waiting = new AbortController();
    },
  };
}
