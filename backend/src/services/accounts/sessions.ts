import { JWTExpired } from 'jose/errors';
import { SignJWT } from 'jose/jwt/sign';
import { jwtVerify } from 'jose/jwt/verify';
import { randomBytes, randomUUID } from 'node:crypto';

import type { Tokens } from '@bookkeeping/core/auth';

import { wasDeleted } from './deleted-accounts';
import { sha256 } from './signing-key';
import { DAY_MS, instantIn, MINUTE_MS } from '../../clock';
import type { Context } from '../../context';
import type { Db } from '../../db/schema';
import { ApiError } from '../../errors';

const ACCESS_TOKEN_MS = 15 * MINUTE_MS;

/** Counted from the last refresh. Some users open the app only when a payment is due. */
export const SESSION_MS = 365 * DAY_MS;

/** One signed-in device. */
export interface Session {
  userId: string;
  sessionId: string;
}

export type IssuedTokens = Required<Tokens>;

export function sessionRefusal({ config }: Context, userId?: string) {
  return userId && wasDeleted(config.dataDir, userId)
    ? new ApiError(401, 'account_deleted', 'This account has been deleted.')
    : new ApiError(401, 'unauthorized', 'Sign in to continue.');
}

async function issueTokens(
  { clock, signingKey }: Context,
  db: Db,
  { userId, sessionId }: Session,
  generation: number,
): Promise<IssuedTokens> {
  // The token names its user, so that it can still be answered after the account is erased.
  const refreshToken = `${userId}.${randomBytes(32).toString('base64url')}`;
  await db
    .insertInto('refresh_tokens')
    .values({ hash: sha256(refreshToken), user_id: userId, session_id: sessionId, generation })
    .execute();
  const accessToken = await new SignJWT({ userId, sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(new Date(instantIn(clock, ACCESS_TOKEN_MS)))
    .sign(signingKey.forTokens);
  return { access_token: accessToken, refresh_token: refreshToken, user_id: userId };
}

export async function startSession(context: Context, db: Db, userId: string) {
  const sessionId = randomUUID();
  await db
    .insertInto('sessions')
    .values({ id: sessionId, user_id: userId, expires_at: instantIn(context.clock, SESSION_MS) })
    .execute();
  return issueTokens(context, db, { userId, sessionId }, 0);
}

/** A refresh token works until one of its successors is used, so a lost reply costs nothing. */
export function refreshSession(context: Context, refreshToken: string) {
  const { clock } = context;
  const hash = sha256(refreshToken);
  return context.db.transaction().execute(async (db) => {
    const ofToken = db.selectFrom('refresh_tokens').where('hash', '=', hash);
    // Extending the session first also locks it, so refreshes of one session take turns.
    const session = await db
      .updateTable('sessions')
      .set({ expires_at: instantIn(clock, SESSION_MS) })
      .where('id', '=', ofToken.select('session_id'))
      .where('expires_at', '>', clock().toISOString())
      .returning(['user_id as userId', 'id as sessionId'])
      .executeTakeFirst();
    const token = await ofToken.select('generation').executeTakeFirst();
    if (!session || !token) throw sessionRefusal(context, refreshToken.split('.')[0]);

    await db
      .deleteFrom('refresh_tokens')
      .where('session_id', '=', session.sessionId)
      .where('generation', '<=', token.generation)
      .where('hash', '!=', hash)
      .execute();
    return issueTokens(context, db, session, token.generation + 1);
  });
}

async function readAccessToken(context: Context, accessToken: string) {
  try {
    const { payload } = await jwtVerify<Session>(accessToken, context.signingKey.forTokens, {
      algorithms: ['HS256'],
      currentDate: context.clock(),
    });
    return { userId: payload.userId, sessionId: payload.sessionId, expired: false };
  } catch (error) {
    if (!(error instanceof JWTExpired)) throw sessionRefusal(context);
    const { userId, sessionId } = error.payload;
    return { userId: String(userId), sessionId: String(sessionId), expired: true };
  }
}

/** The session is looked up on every call, so a sign-out or a deletion takes effect at once. */
export async function requireSession(context: Context, { userId, sessionId }: Session) {
  const session = await context.db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .executeTakeFirst();
  if (!session) throw sessionRefusal(context, userId);
}

export async function authenticate(context: Context, accessToken: string): Promise<Session> {
  const { expired, ...session } = await readAccessToken(context, accessToken);
  await requireSession(context, session);
  if (expired) throw new ApiError(401, 'token_expired', 'The access token has expired.');
  return session;
}

export async function endSession({ db }: Context, refreshToken: string) {
  const ofToken = db.selectFrom('refresh_tokens').where('hash', '=', sha256(refreshToken));
  await db.deleteFrom('sessions').where('id', '=', ofToken.select('session_id')).execute();
}

export async function endUserSessions(db: Db, userId: string, { except = '' } = {}) {
  await db.deleteFrom('sessions').where('user_id', '=', userId).where('id', '!=', except).execute();
}
