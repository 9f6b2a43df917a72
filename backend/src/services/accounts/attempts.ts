// Limits for each email, whether or not it has an account. They are counted in the database, so
// they hold across restarts and several backends.
import { sql } from 'kysely';

import { DAY_MS, HOUR_MS, instantIn, MINUTE_MS } from '../../clock';
import type { Context } from '../../context';
import { ApiError, rateLimited } from '../../errors';

const orUseCode = (waitMs: number) => rateLimited(waitMs, 'or use a one-time code');

const useLastCode = () =>
  new ApiError(
    429,
    'too_many_codes',
    'This address has been sent all the codes that it can get in an hour. Use the last one.',
  );

const sendNewCode = () =>
  new ApiError(429, 'rate_limited', 'Too many wrong codes were tried. Send a new code.');

const LIMITS = {
  wrongPassword: { max: 10, windowMs: 15 * MINUTE_MS, refusal: orUseCode },
  // Above what one guesser can reach, so that one stranger cannot pause the owner's password.
  wrongPasswordFromAnyone: { max: 50, windowMs: HOUR_MS, refusal: orUseCode },
  codeRequest: { max: 10, windowMs: HOUR_MS, refusal: useLastCode },
  wrongCode: { max: 25, windowMs: DAY_MS, refusal: sendNewCode },
};

export const emailHash = ({ signingKey }: Context, email: string) =>
  signingKey.hash('email', email);

export type Attempts = ReturnType<typeof attempts>;

/** One limit's count for an email. With `by`, each guesser has a count of their own. */
export function attempts(context: Context, limit: keyof typeof LIMITS, email: string, by?: string) {
  const { db, clock, signingKey } = context;
  const { max, windowMs } = LIMITS[limit];
  const email_hash = emailHash(context, email);
  const kind = by ? `${limit} ${signingKey.hash('guesser', by)}` : limit;
  const isThis = sql<boolean>`email_hash = ${email_hash} and kind = ${kind}`;
  const refusalUntil = (instant: string) =>
    LIMITS[limit].refusal(Date.parse(instant) - clock().getTime());

  async function refusal() {
    const usedUp = await db
      .selectFrom('attempts')
      .select('expires_at')
      .where(isThis)
      .where('count', '>=', max)
      .where('expires_at', '>', clock().toISOString())
      .executeTakeFirst();
    return usedUp && refusalUntil(usedUp.expires_at);
  }

  return {
    /** What a further attempt would be told, if they are used up. */
    refusal,

    async refuseIfUsedUp() {
      const error = await refusal();
      if (error) throw error;
    },

    /** Refuses attempts that are past the limit, and else gives how many are left. */
    async count(made = 1) {
      const now = clock().toISOString();
      await db.deleteFrom('attempts').where(isThis).where('expires_at', '<=', now).execute();
      const { count, expires_at } = await db
        .insertInto('attempts')
        .values({ email_hash, kind, count: made, expires_at: instantIn(clock, windowMs) })
        .onConflict((conflict) =>
          conflict
            .columns(['email_hash', 'kind'])
            .doUpdateSet((column) => ({ count: column('attempts.count', '+', made) })),
        )
        .returning(['count', 'expires_at'])
        .executeTakeFirstOrThrow();
      if (count > max) throw refusalUntil(expires_at);
      return max - count;
    },

    /** Refused attempts were counted too, and none of those may stand in the way of the next. */
    takeBack: () =>
      db
        .updateTable('attempts')
        .set({ count: sql`case when count > ${max} then ${max} else count end - 1` })
        .where(isThis)
        .execute(),
  };
}

export async function forgetAttempts(context: Context, email: string) {
  await context.db
    .deleteFrom('attempts')
    .where('email_hash', '=', emailHash(context, email))
    .execute();
}
