// Limits for each email, whether or not it has an account. They are counted in the database, so
// they hold across addresses, restarts and several backends.
import { DAY_MS, HOUR_MS, instantIn, MINUTE_MS } from '../../clock';
import type { Context } from '../../context';
import { rateLimited } from '../../errors';

const LIMITS = {
  wrongPassword: { max: 10, windowMs: 15 * MINUTE_MS },
  codeRequest: { max: 10, windowMs: HOUR_MS },
  wrongCode: { max: 25, windowMs: DAY_MS },
};

type Kind = keyof typeof LIMITS;

export const emailHash = ({ signingKey }: Context, email: string) =>
  signingKey.hash('email', email);

const refusalUntil = ({ clock }: Context, instant: string) =>
  rateLimited(Date.parse(instant) - clock().getTime());

export async function refuseIfExhausted(context: Context, kind: Kind, email: string) {
  const exhausted = await context.db
    .selectFrom('attempts')
    .select('expires_at')
    .where('email_hash', '=', emailHash(context, email))
    .where('kind', '=', kind)
    .where('count', '>=', LIMITS[kind].max)
    .where('expires_at', '>', context.clock().toISOString())
    .executeTakeFirst();
  if (exhausted) throw refusalUntil(context, exhausted.expires_at);
}

/** Counts one attempt, and refuses it if it is past the limit. */
export async function countAttempt(context: Context, kind: Kind, email: string) {
  const { db, clock } = context;
  const { max, windowMs } = LIMITS[kind];
  const email_hash = emailHash(context, email);
  await db
    .deleteFrom('attempts')
    .where('email_hash', '=', email_hash)
    .where('expires_at', '<=', clock().toISOString())
    .execute();
  const { count, expires_at } = await db
    .insertInto('attempts')
    .values({ email_hash, kind, count: 1, expires_at: instantIn(clock, windowMs) })
    .onConflict((conflict) =>
      conflict
        .columns(['email_hash', 'kind'])
        .doUpdateSet((column) => ({ count: column('attempts.count', '+', 1) })),
    )
    .returning(['count', 'expires_at'])
    .executeTakeFirstOrThrow();
  if (count > max) throw refusalUntil(context, expires_at);
}

export async function forgetAttempts(context: Context, email: string) {
  await context.db
    .deleteFrom('attempts')
    .where('email_hash', '=', emailHash(context, email))
    .execute();
}
