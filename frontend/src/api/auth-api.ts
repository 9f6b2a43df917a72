import type * as z from 'zod';

import { mailStatusSchema, tokensSchema } from '@bookkeeping/core/auth';

import { createHttp, NO_CONTENT, type Server } from './http';

// Signing out waits for this call, and it is tried again at the next launch.
const LOGOUT_TIMEOUT_MS = 3_000;

export type WithPassword = { email: string; password: string };
export type WithCode = { email: string; code: string };

/** The calls that need no access token. */
export function createAuthApi(server: Server, headers: Record<string, string>) {
  const http = createHttp(server);
  const post = <T>(answer: z.ZodType<T>, path: string, data: object, timeout?: number) =>
    http.call(answer, { method: 'post', url: `/auth/${path}`, data, headers, timeout });

  return {
    signUp: (body: WithPassword) => post(tokensSchema, 'signup', body),
    signIn: (body: WithPassword) => post(tokensSchema, 'login', body),
    requestCode: (email: string) => post(mailStatusSchema, 'code/request', { email }),
    verifyCode: (body: WithCode) => post(tokensSchema, 'code/verify', body),
    resetPassword: (body: WithCode & WithPassword) => post(tokensSchema, 'password/reset', body),
    refresh: (refresh_token?: string) => post(tokensSchema, 'refresh', { refresh_token }),
    logOut: (refresh_token?: string) =>
      post(NO_CONTENT, 'logout', { refresh_token }, LOGOUT_TIMEOUT_MS),
  };
}

export type AuthApi = ReturnType<typeof createAuthApi>;
