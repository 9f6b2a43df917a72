import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

import { attempts, type Attempts } from './attempts';
import type { Context } from '../../context';
import { ApiError } from '../../errors';

// Node has four threads for such work, which files and new tokens need too.
const inHashingThread = pLimit(2);

/** Argon2id at the library's defaults (19 MiB, two passes). Keyboards differ in how they spell é. */
export const hashPassword = (password: string) => inHashingThread(() => hash(password.normalize()));

/** Checks a password under some limits on wrong ones. */
export async function isRightPassword(
  password: string,
  storedHash: string | null | undefined,
  limits: Attempts[],
) {
  for (const limit of limits) await limit.refuseIfUsedUp();
  // With nothing to compare, the same work is done, so that timing does not tell who has an account.
  const right = storedHash
    ? await inHashingThread(() => verify(storedHash, password.normalize()))
    : await hashPassword(password).then(() => false);
  // Guesses sent at once all passed the first check, so the limits are checked again.
  for (const limit of limits) await (right ? limit.refuseIfUsedUp() : limit.count());
  return right;
}

/** For someone who has other `proof` already, so that strangers' guesses cannot hold them up. */
export async function requirePassword(
  context: Context,
  { email, password_hash }: { email: string; password_hash: string | null },
  password: string,
  proof: string,
) {
  const limit = attempts(context, 'wrongPassword', email, proof);
  if (!(await isRightPassword(password, password_hash, [limit]))) {
    throw new ApiError(403, 'wrong_password', 'That is not your current password.');
  }
}
