import type { Tokens } from '@bookkeeping/core/auth';

import { createHttp, type Server } from './http';

// Signing out waits for this call, and it is tried again at the next launch.
const LOGOUT_TIMEOUT_MS = 3_000;

export type WithPassword = { email: string; password: string };
export type WithCode = { email: string; code: string };

/** The calls that need no access token. */
export function createAuthApi(server: Server, headers: Record<string, string>) {
  const http = createHttp(server);
  const post = async <T>(path: string, body: object, timeout?: number) =>
    (await http.post<T>(`/auth/${path}`, body, { headers, timeout })).data;

  return {
    signUp: (body: WithPassword) => post<Tokens>('signup', body),
    signIn: (body: WithPassword) => post<Tokens>('login', body),
    requestCode: (email: string) => post<{ mail_configured: boolean }>('code/request', { email }),
    verifyCode: (body: WithCode) => post<Tokens>('code/verify', body),
    resetPassword: (body: WithCode & WithPassword) => post<Tokens>('password/reset', body),
    refresh: (refresh_token?: string) => post<Tokens>('refresh', { refresh_token }),
    logOut: (refresh_token?: string) => post<void>('logout', { refresh_token }, LOGOUT_TIMEOUT_MS),
  };
}

export type AuthApi = ReturnType<typeof createAuthApi>;
