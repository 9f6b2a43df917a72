import { randomInt } from 'node:crypto';

import { CODE_LENGTH } from '@bookkeeping/core/auth';

import { countAttempt, emailHash, forgetAttempts, refuseIfExhausted } from './attempts';
import { instantIn, MINUTE_MS } from '../../clock';
import type { Context } from '../../context';
import { ApiError } from '../../errors';

const CODE_MINUTES = 10;
const MAX_TRIES = 5;

const codeMail = (to: string, code: string) => ({
  to,
  subject: 'Your Self Employed Bookkeeping code',
  text: [
    `Your code is ${code}`,
    '',
    `It works once, within ${CODE_MINUTES} minutes. Never share it.`,
    'If you did not ask for it, you can ignore this message.',
    '',
  ].join('\n'),
});

/** Mails a code that proves the address. It replaces any earlier one. */
export async function sendCode(context: Context, email: string) {
  await countAttempt(context, 'codeRequest', email);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const fresh = {
    code_hash: context.signingKey.hash('code', email, code),
    tries: 0,
    expires_at: instantIn(context.clock, CODE_MINUTES * MINUTE_MS),
  };
  await context.db
    .insertInto('one_time_codes')
    .values({ email_hash: emailHash(context, email), ...fresh })
    .onConflict((conflict) => conflict.column('email_hash').doUpdateSet(fresh))
    .execute();
  try {
    await context.mailer.send(codeMail(email, code));
  } catch (err) {
    context.log.error({ err }, 'Could not send mail: check SMTP_URL and MAIL_FROM');
    throw new ApiError(424, 'mail_failed', 'The code could not be sent to that address.');
  }
}

/** Whether this is the address's code, which is then used up. */
export async function redeemCode(context: Context, email: string, code: string) {
  const { db, clock, signingKey } = context;
  await refuseIfExhausted(context, 'wrongCode', email);
  // The try is counted before it is judged, so guesses sent at once get no more than their five.
  const open = await db
    .updateTable('one_time_codes')
    .set((column) => ({ tries: column('tries', '+', 1) }))
    .where('email_hash', '=', emailHash(context, email))
    .where('tries', '<', MAX_TRIES)
    .where('expires_at', '>', clock().toISOString())
    .returning('email_hash')
    .executeTakeFirst();
  if (!open) return false;

  const { numDeletedRows } = await db
    .deleteFrom('one_time_codes')
    .where('email_hash', '=', open.email_hash)
    .where('code_hash', '=', signingKey.hash('code', email, code))
    .executeTakeFirstOrThrow();
  const redeemed = numDeletedRows > 0;
  await (redeemed ? forgetAttempts(context, email) : countAttempt(context, 'wrongCode', email));
  return redeemed;
}

export async function forgetCode(context: Context, email: string) {
  await context.db
    .deleteFrom('one_time_codes')
    .where('email_hash', '=', emailHash(context, email))
    .execute();
}
