// The ways into an account. Each ends in a new session.
import { randomUUID } from 'node:crypto';

import type { CodeSignIn } from '@bookkeeping/core/auth';

import { attempts } from './attempts';
import { isRightCode, spendCode } from './codes';
import { hashPassword, isRightPassword, requirePassword } from './passwords';
import { endUserSessions, startSession } from './sessions';
import type { Context } from '../../context';
import type { Db, UserRecord } from '../../db/schema';
import { ApiError } from '../../errors';

const wrongCredentials = () => new ApiError(401, 'wrong_credentials', 'Wrong email or code');

export const emailTaken = () =>
  new ApiError(409, 'email_taken', 'That email already has an account. Sign in to it instead.');

function requireOpenSignUps({ config }: Context) {
  if (config.allowsSignUps) return;
  throw new ApiError(403, 'sign_ups_closed', 'This server is not taking new accounts.');
}

const findUser = ({ db }: Context, email: string) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

/** Gives the new user's id, or nothing if the email has an account. */
async function createUser(context: Context, db: Db, email: string, password_hash: string | null) {
  const user = await db
    .insertInto('users')
    .values({ id: randomUUID(), email, password_hash, created_at: context.clock().toISOString() })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (user) await context.books.open(db, user.id);
  return user?.id;
}

/** Reads a user and holds their row, so that no other change of credentials comes in between. */
const lockUser = (db: Db, email: string) =>
  db.updateTable('users').set({ email }).where('email', '=', email).returningAll();

export async function signUp(context: Context, email: string, password: string) {
  requireOpenSignUps(context);
  const passwordHash = await hashPassword(password);
  return context.db.transaction().execute(async (db) => {
    const userId = await createUser(context, db, email, passwordHash);
    if (!userId) throw emailTaken();
    return startSession(context, db, userId);
  });
}

export async function signInWithPassword(
  context: Context,
  { email, password }: { email: string; password: string },
  address: string,
) {
  const checked = await findUser(context, email);
  const limits = [
    attempts(context, 'wrongPassword', email, address),
    attempts(context, 'wrongPasswordFromAnyone', email),
  ];
  if (!(await isRightPassword(password, checked?.password_hash, limits))) throw wrongCredentials();
  return context.db.transaction().execute(async (db) => {
    // The password may have been ended while it was being checked.
    const user = await lockUser(db, email).executeTakeFirst();
    if (!user || user.password_hash !== checked?.password_hash) throw wrongCredentials();
    return startSession(context, db, user.id);
  });
}

/** Only someone with the right code learns whether the email has an account. */
async function findUserByCode(context: Context, email: string, code: string) {
  if (!(await isRightCode(context, email, code))) throw wrongCredentials();
  return findUser(context, email);
}

interface Entrance {
  email: string;
  code: string;
  isNew?: boolean;
  /** Whether the account's password and devices stay. If not, `password_hash` is its new password. */
  isTrusted(user: UserRecord): boolean;
  password_hash?: string;
}

/** Uses the code up, which confirms the email. */
async function enterByCode(context: Context, entrance: Entrance) {
  const { email, code, isNew, isTrusted, password_hash = null } = entrance;
  if (!(await spendCode(context, email, code))) throw wrongCredentials();
  return context.db.transaction().execute(async (db) => {
    if (isNew) await createUser(context, db, email, null);
    const user = await lockUser(db, email).executeTakeFirstOrThrow(wrongCredentials);
    const email_confirmed_at = user.email_confirmed_at ?? context.clock().toISOString();
    await db
      .updateTable('users')
      .set(isTrusted(user) ? { email_confirmed_at } : { email_confirmed_at, password_hash })
      .where('id', '=', user.id)
      .execute();
    if (!isTrusted(user)) await endUserSessions(db, user.id);
    return startSession(context, db, user.id);
  });
}

/**
 * Signs in, or up, by a mailed code. Anyone could have signed up with an unconfirmed email, so its
 * password and devices end here, unless the caller knows that password.
 */
export async function signInWithCode(context: Context, body: CodeSignIn) {
  const { email, code, password, ask_for_password } = body;
  const found = await findUserByCode(context, email, code);
  if (!found) requireOpenSignUps(context);

  let provenHash: string | undefined;
  if (found?.password_hash && !found.email_confirmed_at) {
    if (password) {
      await requirePassword(context, { ...found, email }, password, 'a code');
      provenHash = found.password_hash;
    } else if (ask_for_password) {
      const message = 'Enter this account’s password to keep it, or choose a new one.';
      throw new ApiError(409, 'password_needed', message);
    }
  }
  const isTrusted = (user: UserRecord) =>
    Boolean(user.email_confirmed_at) || user.password_hash === provenHash;
  return enterByCode(context, { email, code, isNew: !found, isTrusted });
}

export async function resetPassword(
  context: Context,
  email: string,
  code: string,
  password: string,
) {
  if (!(await findUserByCode(context, email, code))) {
    const message = 'That email has no account here. Try another, or create an account.';
    throw new ApiError(404, 'no_account', message);
  }
  const password_hash = await hashPassword(password);
  return enterByCode(context, { email, code, password_hash, isTrusted: () => false });
}
