import axios, { type AxiosAdapter, type AxiosInstance } from 'axios';

import { toApiError } from './api-error';

const TIMEOUT_MS = 15_000;

/** For calls that carry a file or thousands of rows, perhaps over a poor connection. */
export const TRANSFER_TIMEOUT_MS = 120_000;

export interface Server {
  url: string;
  /** Answers calls in place of the network. */
  adapter?: AxiosAdapter;
}

/** A client for one server. Every failed call rejects with an `ApiError`. */
export function createHttp({ url, adapter }: Server): AxiosInstance {
  const http = axios.create({
    baseURL: url,
    adapter,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  http.interceptors.response.use(null, (error) => Promise.reject(toApiError(error)));
  return http;
}

/** Rejects unless a bookkeeping server answers at the address. */
export async function checkServer(url: string) {
  const { data } = await createHttp({ url }).get('/health', { validateStatus: null });
  if (data?.status !== 'ok') throw new Error('No bookkeeping server is ready at that address.');
}
