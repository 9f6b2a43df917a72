// What a signed-in user can do to their own account.
import type { Updateable } from 'kysely';

import type { Account } from '@bookkeeping/core/auth';

import type { Session } from './access-tokens';
import { forgetEmail, isRightCode, spendCode } from './codes';
import { markDeleted } from './deleted-accounts';
import { hashPassword, requirePassword } from './passwords';
import { endUserSessions, sessionRefusal } from './sessions';
import { emailTaken } from './sign-in';
import type { Context } from '../../context';
import type { Db, UserRecord } from '../../db/schema';
import { ApiError, hasCode } from '../../errors';

type User = UserRecord & { email: string };

const UNIQUE_VIOLATIONS = ['SQLITE_CONSTRAINT_UNIQUE', '23505'];

/** The session's user. Asking through the session means that an ended one can change nothing. */
const readUser = (context: Context, { userId, sessionId }: Session): Promise<User> =>
  context.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .selectAll('users')
    .where('sessions.id', '=', sessionId)
    .$narrowType<{ email: string }>()
    .executeTakeFirstOrThrow(() => sessionRefusal(context, userId));

/** Changes the user only if their credentials are still the ones that were checked. */
const updateUser = (db: Db, user: User, changes: Updateable<UserRecord>) =>
  db
    .updateTable('users')
    .set(changes)
    .where('id', '=', user.id)
    .where('email', '=', user.email)
    .where('password_hash', user.password_hash ? '=' : 'is', user.password_hash)
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new ApiError(409, 'account_changed', 'The account has just changed. Try again.'),
    );

export async function readAccount(context: Context, session: Session): Promise<Account> {
  const user = await readUser(context, session);
  return {
    user_id: user.id,
    email: user.email,
    email_confirmed: user.email_confirmed_at !== null,
    has_password: user.password_hash !== null,
    mail_configured: context.mailer.configured,
  };
}

export async function confirmEmail(context: Context, session: Session, code: string) {
  const user = await readUser(context, session);
  if (
    !(await isRightCode(context, user.email, code)) ||
    !(await spendCode(context, user.email, code))
  ) {
    throw new ApiError(400, 'wrong_code', 'That code is wrong or has expired.');
  }
  await updateUser(context.db, user, { email_confirmed_at: context.clock().toISOString() });
}

export async function correctEmail(
  context: Context,
  session: Session,
  email: string,
  password: string,
) {
  const user = await readUser(context, session);
  if (user.email_confirmed_at) {
    throw new ApiError(409, 'email_confirmed', 'A confirmed email cannot be changed.');
  }
  await requirePassword(context, user, password, session.sessionId);
  await updateUser(context.db, user, { email, email_confirmed_at: null }).catch((error) => {
    throw UNIQUE_VIOLATIONS.some((code) => hasCode(error, code)) ? emailTaken() : error;
  });
}

/** Also signs out every other device. */
export async function changePassword(
  context: Context,
  session: Session,
  currentPassword: string | undefined,
  newPassword: string,
) {
  const user = await readUser(context, session);
  if (user.password_hash)
    await requirePassword(context, user, currentPassword ?? '', session.sessionId);
  const password_hash = await hashPassword(newPassword);
  await context.db.transaction().execute(async (db) => {
    await updateUser(db, user, { password_hash });
    await endUserSessions(db, user.id, { except: session.sessionId });
  });
}

/** Closes the account at once. Its books and files go when the erasure job next runs. */
export async function deleteAccount(context: Context, session: Session) {
  const user = await readUser(context, session);
  await markDeleted(context.config.dataDir, user.id);
  await context.db.transaction().execute(async (db) => {
    const closed = { email: null, password_hash: null };
    await db.updateTable('users').set(closed).where('id', '=', user.id).execute();
    await endUserSessions(db, user.id);
  });
  await forgetEmail(context, user.email);
}
