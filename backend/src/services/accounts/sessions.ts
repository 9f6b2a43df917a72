import { randomBytes, randomUUID } from 'node:crypto';

import type { Tokens } from '@bookkeeping/core/auth';

import type { Session } from './access-tokens';
import { wasDeleted } from './deleted-accounts';
import { sha256 } from './signing-key';
import { DAY_MS, instantIn, MINUTE_MS } from '../../clock';
import type { Context } from '../../context';
import { runSql } from '../../db/books/plain-sql';
import type { Db } from '../../db/schema';
import { ApiError } from '../../errors';

const ACCESS_TOKEN_MS = 15 * MINUTE_MS;
const MAX_SUCCESSORS = 100;

/** Counted from the last refresh. Some users open the app only when a payment is due. */
export const SESSION_MS = 365 * DAY_MS;

export type IssuedTokens = Required<Tokens>;

export function sessionRefusal({ config }: Context, userId?: string) {
  return userId && wasDeleted(config.dataDir, userId)
    ? new ApiError(401, 'account_deleted', 'This account has been deleted.')
    : new ApiError(401, 'unauthorized', 'Sign in to continue.');
}

async function issueTokens(
  { clock, accessTokens }: Context,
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
  const expiry = new Date(instantIn(clock, ACCESS_TOKEN_MS));
  const accessToken = await accessTokens.sign({ userId, sessionId }, expiry);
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

/** Each lost reply leaves an unused successor. A caller that never uses one must not fill the table. */
async function dropSpareSuccessors(db: Db, { sessionId }: Session, generation: number) {
  const successors = db
    .selectFrom('refresh_tokens')
    .select('hash')
    .where('session_id', '=', sessionId)
    .where('generation', '=', generation);
  if ((await successors.execute()).length < MAX_SUCCESSORS) return;
  await db.deleteFrom('refresh_tokens').where('hash', 'in', successors).execute();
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
    await dropSpareSuccessors(db, session, token.generation + 1);
    return issueTokens(context, db, session, token.generation + 1);
  });
}

/** The session is looked up on every call, so a sign-out or a deletion takes effect at once. */
export async function requireSession(context: Context, { userId, sessionId }: Session) {
  const [session] = await runSql(context.db, 'select id from sessions where id = ?', [sessionId]);
  if (!session) throw sessionRefusal(context, userId);
}

export async function authenticate(context: Context, accessToken: string): Promise<Session> {
  const claims = await context.accessTokens.read(accessToken);
  if (!claims) throw sessionRefusal(context);
  const { userId, sessionId, exp } = claims;
  const session = { userId, sessionId };
  await requireSession(context, session);
  if (exp * 1000 <= context.clock().getTime()) {
    throw new ApiError(401, 'token_expired', 'The access token has expired.');
  }
  return session;
}

export async function endSession({ db }: Context, refreshToken: string) {
  const ofToken = db.selectFrom('refresh_tokens').where('hash', '=', sha256(refreshToken));
  await db.deleteFrom('sessions').where('id', '=', ofToken.select('session_id')).execute();
}

export async function endUserSessions(db: Db, userId: string, { except = '' } = {}) {
  await db.deleteFrom('sessions').where('user_id', '=', userId).where('id', '!=', except).execute();
}
