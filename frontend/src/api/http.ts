import axios, { type AxiosAdapter, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import * as z from 'zod';

import { strangeAnswer, toApiError } from './api-error';

const TIMEOUT_MS = 15_000;

/** For calls that carry a file or thousands of rows, perhaps over a poor connection. */
export const TRANSFER_TIMEOUT_MS = 120_000;

/** The answer of a call that succeeds with 204. */
export const NO_CONTENT = z.undefined();

export interface Server {
  url: string;
  /** Answers calls in place of the network. */
  adapter?: AxiosAdapter;
}

/** A client for one server. It has no way to take an answer unchecked. */
export interface Api extends Pick<AxiosInstance, 'defaults' | 'interceptors'> {
  /**
   * Rejects with an `ApiError` if the call fails, or if its answer does not fit the schema, as a
   * Wi-Fi sign-in page's does not. A file is checked as `{ bytes, type }`.
   */
  call<Answer>(schema: z.ZodType<Answer>, request: AxiosRequestConfig): Promise<Answer>;
}

export function createHttp({ url, adapter }: Server): Api {
  const { request, defaults, interceptors } = axios.create({
    baseURL: url,
    adapter,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  async function answerTo(config: AxiosRequestConfig): Promise<unknown> {
    const { status, data, headers } = await request(config).catch((error) =>
      Promise.reject(toApiError(error)),
    );
    if (status === 204) return undefined;
    const isFile = config.responseType === 'arraybuffer';
    return isFile ? { bytes: new Uint8Array(data), type: headers['content-type'] } : data;
  }

  return {
    defaults,
    interceptors,
    async call(schema, config) {
      const answer = schema.safeParse(await answerTo(config));
      if (!answer.success) throw strangeAnswer();
      return answer.data;
    },
  };
}

/** Rejects unless a bookkeeping server answers at the address. */
export async function checkServer(url: string) {
  const health = z.object({ status: z.string() }).catch({ status: 'unknown' });
  const request = { url: '/health', validateStatus: null };
  const { status } = await createHttp({ url }).call(health, request);
  if (status !== 'ok') throw new Error('No bookkeeping server is ready at that address.');
}
