import { randomUUID } from 'node:crypto';

import type { Tokens } from '@bookkeeping/core/auth';

export const PASSWORD = 'correct horse battery';

export const newEmail = () => `${randomUUID()}@example.com`;

/** Calls the API over HTTP. Each method gives `{ status, headers, body }` and throws on no status. */
export function apiClient(url: string, commonHeaders: Record<string, string> = {}) {
  const method =
    (name: string) =>
    async (path: string, body?: unknown, headers = {}) => {
      const isJson = body !== undefined && !(body instanceof FormData || body instanceof Buffer);
      const response = await fetch(url + path, {
        method: name,
        headers: {
          ...(isJson && { 'content-type': 'application/json' }),
          ...commonHeaders,
          ...headers,
        },
        body: isJson ? JSON.stringify(body) : body,
      });
      const answersJson = response.headers.get('content-type')?.startsWith('application/json');
      return {
        status: response.status,
        headers: response.headers,
        body: answersJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
      };
    };
  return { get: method('GET'), post: method('POST'), put: method('PUT'), delete: method('DELETE') };
}

/** A client that carries the access token of a sign-in's answer. */
export const signedInClient = (url: string, tokens: Tokens) => ({
  ...apiClient(url, { authorization: `Bearer ${tokens.access_token}` }),
  userId: tokens.user_id,
  tokens,
});

async function enter(url: string, path: string, email: string, password: string) {
  const { status, body } = await apiClient(url).post(path, { email, password });
  if (status !== 200) throw new Error(`${path} answered ${status}: ${JSON.stringify(body)}`);
  return { ...signedInClient(url, body), email };
}

export const signUp = (url: string, email = newEmail(), password = PASSWORD) =>
  enter(url, '/auth/signup', email, password);

export const signIn = (url: string, email: string, password = PASSWORD) =>
  enter(url, '/auth/login', email, password);
