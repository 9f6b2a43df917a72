// The web client's refresh token lives in a cookie that page scripts cannot read. The cookie counts
// only with the client's own header, which no other site can make a browser send.
import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { WEB_CLIENT_HEADERS, type Tokens } from '@bookkeeping/core/auth';

import { SESSION_MS, type IssuedTokens } from '../services/accounts/sessions';

const NAME = 'refresh_token';

const isWebClient = ({ headers }: FastifyRequest) =>
  Object.entries(WEB_CLIENT_HEADERS).every(([name, value]) => headers[name] === value);

const cookieOptions = ({ protocol, headers }: FastifyRequest): CookieSerializeOptions => ({
  path: '/auth',
  httpOnly: true,
  sameSite: 'strict',
  // A browser drops a secure cookie on plain http. The origin tells even behind an untrusted proxy.
  secure: protocol === 'https' || Boolean(headers.origin?.startsWith('https:')),
});

export const refreshCookieOf = (request: FastifyRequest) =>
  isWebClient(request) ? request.cookies[NAME] : undefined;

/** The answer to a sign-in, with the refresh token where this kind of client keeps it. */
export function handOver(reply: FastifyReply, tokens: IssuedTokens): Tokens {
  if (!isWebClient(reply.request)) return tokens;
  const { refresh_token, ...visible } = tokens;
  reply.setCookie(NAME, refresh_token, {
    ...cookieOptions(reply.request),
    maxAge: SESSION_MS / 1000,
  });
  return visible;
}

export function clearRefreshCookie(reply: FastifyReply) {
  if (isWebClient(reply.request)) reply.clearCookie(NAME, cookieOptions(reply.request));
}
