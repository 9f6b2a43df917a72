import { hash, verify } from '@node-rs/argon2';

import { countAttempt, refuseIfExhausted } from './attempts';
import type { Context } from '../../context';

/** Argon2id at the library's defaults (19 MiB, two passes). Keyboards differ in how they spell é. */
export const hashPassword = (password: string) => hash(password.normalize());

/** Checks a password under the account's limit on wrong ones. */
export async function isRightPassword(
  context: Context,
  email: string,
  password: string,
  storedHash: string | null | undefined,
) {
  await refuseIfExhausted(context, 'wrongPassword', email);
  // With nothing to compare, the same work is done, so that timing does not tell who has an account.
  const right = storedHash
    ? await verify(storedHash, password.normalize())
    : await hashPassword(password).then(() => false);
  // Guesses sent at once all passed the first check, so the limit is checked again.
  await (right ? refuseIfExhausted : countAttempt)(context, 'wrongPassword', email);
  return right;
}
