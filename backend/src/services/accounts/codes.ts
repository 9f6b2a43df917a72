// A short code can be guessed, so guesses at it are limited. Anyone can use those limits up, and the
// address then gets long codes, which need none. So nobody can lock an owner out.
import { randomInt } from 'node:crypto';

import { CODE_LENGTH, LONG_CODE_LENGTH } from '@bookkeeping/core/auth';

import { attempts, emailHash, forgetAttempts } from './attempts';
import { instantIn, MINUTE_MS } from '../../clock';
import type { Context } from '../../context';
import { ApiError } from '../../errors';

const MAX_TRIES = 5;

const SHORT = { digits: CODE_LENGTH, minutes: 10, tries: 0, remark: [] };
const LONG = {
  digits: LONG_CODE_LENGTH,
  // It outlasts the hour in which no further code may be asked for.
  minutes: 70,
  tries: null,
  remark: ['It is longer than usual, because many codes were asked for or tried for this address.'],
};

// The app gives up after 15 seconds, so a silent mail server must be reported before that.
const MAIL_WAIT_MS = 10_000;

const codeMail = (to: string, code: string, { minutes, remark }: typeof SHORT | typeof LONG) => ({
  to,
  subject: 'Your Self Employed Bookkeeping code',
  text: [
    `Your code is ${code}`,
    '',
    `It works once, within ${minutes} minutes. Never share it.`,
    ...remark,
    'If you did not ask for it, you can ignore this message.',
    '',
  ].join('\n'),
});

const codeHash = ({ signingKey }: Context, email: string, code: string) =>
  signingKey.hash('code', email, code);

const deleteCodes = (context: Context, email: string) =>
  context.db.deleteFrom('one_time_codes').where('email_hash', '=', emailHash(context, email));

/** Mails a code that proves the address. Once it is sent, it replaces the earlier short ones. */
export async function sendCode(context: Context, email: string) {
  const requests = attempts(context, 'codeRequest', email);
  const isLast = (await requests.count()) === 0;
  const kind = isLast || (await attempts(context, 'wrongCode', email).refusal()) ? LONG : SHORT;

  const code = Array.from({ length: kind.digits }, () => randomInt(10)).join('');
  const code_hash = codeHash(context, email, code);
  const expires_at = instantIn(context.clock, kind.minutes * MINUTE_MS);
  const fresh = { tries: kind.tries, expires_at };
  await context.db
    .insertInto('one_time_codes')
    .values({ email_hash: emailHash(context, email), code_hash, ...fresh })
    .onConflict((conflict) => conflict.columns(['email_hash', 'code_hash']).doUpdateSet(fresh))
    .execute();

  const delivery = await context.mailer.send(codeMail(email, code, kind), MAIL_WAIT_MS);
  const codes = deleteCodes(context, email);
  if (delivery === 'sent') {
    await codes.where('tries', 'is not', null).where('expires_at', '<', expires_at).execute();
    return;
  }
  if (delivery !== 'unclear') {
    await codes.where('code_hash', '=', code_hash).execute();
    await requests.takeBack();
  }
  throw new ApiError(424, 'mail_failed', 'The code could not be sent to that address.');
}

/** Whether this is one of the address's codes. It stays valid until `spendCode`. */
export async function isRightCode(context: Context, email: string, code: string) {
  const hash = codeHash(context, email, code);
  const addTries = (count: number) =>
    context.db
      .updateTable('one_time_codes')
      .set((column) => ({ tries: column('tries', '+', count) }))
      .where('email_hash', '=', emailHash(context, email))
      .where('expires_at', '>', context.clock().toISOString())
      .returning('code_hash');

  if (code.length !== LONG_CODE_LENGTH) {
    const wrongCodes = attempts(context, 'wrongCode', email);
    await wrongCodes.refuseIfUsedUp();
    // The try is counted before it is judged, so guesses sent at once get no more than their five.
    const tried = await addTries(1).where('tries', '<', MAX_TRIES).execute();
    if (!tried.some(({ code_hash }) => code_hash === hash)) {
      if (tried.length > 0) await wrongCodes.count(tried.length);
      return false;
    }
  }
  // A right code costs no try.
  return (await addTries(-1).where('code_hash', '=', hash).execute()).length > 0;
}

/** Uses up a right code, and the address's others with it. Only one of several callers gets true. */
export async function spendCode(context: Context, email: string, code: string) {
  const { numDeletedRows } = await deleteCodes(context, email)
    .where('code_hash', '=', codeHash(context, email, code))
    .executeTakeFirstOrThrow();
  if (numDeletedRows > 0) await forgetEmail(context, email);
  return numDeletedRows > 0;
}

export async function forgetEmail(context: Context, email: string) {
  await deleteCodes(context, email).execute();
  await forgetAttempts(context, email);
}
