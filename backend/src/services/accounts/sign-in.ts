// The ways into an account. Each ends in a new session.
import { randomUUID } from 'node:crypto';

import { redeemCode } from './codes';
import { hashPassword, isRightPassword } from './passwords';
import { endUserSessions, startSession } from './sessions';
import type { Context } from '../../context';
import type { Db } from '../../db/schema';
import { ApiError } from '../../errors';

const wrongCredentials = () => new ApiError(401, 'wrong_credentials', 'Wrong email or code');

export const emailTaken = () =>
  new ApiError(409, 'email_taken', 'That email already has an account. Sign in to it instead.');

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
  const passwordHash = await hashPassword(password);
  return context.db.transaction().execute(async (db) => {
    const userId = await createUser(context, db, email, passwordHash);
    if (!userId) throw emailTaken();
    return startSession(context, db, userId);
  });
}

export async function signInWithPassword(context: Context, email: string, password: string) {
  const checked = await context.db
    .selectFrom('users')
    .select('password_hash')
    .where('email', '=', email)
    .executeTakeFirst();
  if (!(await isRightPassword(context, email, password, checked?.password_hash))) {
    throw wrongCredentials();
  }
  return context.db.transaction().execute(async (db) => {
    // The password may have been ended while it was being checked.
    const user = await lockUser(db, email).executeTakeFirst();
    if (!user || user.password_hash !== checked?.password_hash) throw wrongCredentials();
    return startSession(context, db, user.id);
  });
}

/** Signs in, or up, by a mailed code. With a new password, it is a reset. */
export async function signInWithCode(
  context: Context,
  email: string,
  code: string,
  newPassword?: string,
) {
  if (!(await redeemCode(context, email, code))) throw wrongCredentials();
  const password_hash = newPassword ? await hashPassword(newPassword) : null;
  return context.db.transaction().execute(async (db) => {
    await createUser(context, db, email, null);
    const user = await lockUser(db, email).executeTakeFirstOrThrow(wrongCredentials);
    // Anyone could have signed up with an unconfirmed email, so what they hold ends here.
    if (newPassword || !user.email_confirmed_at) {
      const email_confirmed_at = user.email_confirmed_at ?? context.clock().toISOString();
      await db
        .updateTable('users')
        .set({ password_hash, email_confirmed_at })
        .where('id', '=', user.id)
        .execute();
      await endUserSessions(db, user.id);
    }
    return startSession(context, db, user.id);
  });
}
