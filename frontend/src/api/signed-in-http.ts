import axios, { type AxiosAdapter } from 'axios';

import { ApiError, toApiError } from './api-error';
import { createHttp, type Api, type Server } from './http';

export type SessionEnd = 'expired' | 'deleted';

interface TokenSource {
  accessToken: string | undefined;
  /** Gives a new access token, or rejects with an `ApiError`. */
  refresh(): Promise<string>;
  onEnd(reason: SessionEnd): void;
}

const isUnauthorized = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.status === 401;

/**
 * A client whose calls carry the access token. A call refused with 401 is sent once more after one
 * refresh, which all waiting calls share. Only the server's own word ends the session: a refresh
 * that gets no answer, or any answer but 401, just fails the call.
 */
export function createSignedInHttp(server: Server, source: TokenSource): Api {
  let accessToken = source.accessToken;
  let refreshing: Promise<string> | null = null;

  async function refresh() {
    try {
      accessToken = await source.refresh();
      return accessToken;
    } catch (error) {
      if (isUnauthorized(error)) {
        source.onEnd(error.code === 'account_deleted' ? 'deleted' : 'expired');
      }
      throw error;
    } finally {
      refreshing = null;
    }
  }

  const tokenAfter = async (refused?: string) =>
    accessToken && accessToken !== refused ? accessToken : (refreshing ??= refresh());

  const transport = server.adapter ?? axios.getAdapter(axios.defaults.adapter);
  const adapter: AxiosAdapter = async (request) => {
    const sendWith = (token: string) =>
      transport({
        ...request,
        headers: request.headers.concat({ Authorization: `Bearer ${token}` }),
      });

    const token = await tokenAfter();
    try {
      return await sendWith(token);
    } catch (error) {
      if (!isUnauthorized(toApiError(error))) throw error;
      return sendWith(await tokenAfter(token));
    }
  };

  return createHttp({ url: server.url, adapter });
}
