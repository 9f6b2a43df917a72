// A copy waits for its user after a forced sign-out, also while somebody else uses the device.
import { ApiError } from '@/api/api-error';
import { createAuthApi } from '@/api/auth-api';

import { connect } from './connect';
import { eraseLocalCopy } from './open-session';
import { isSameOwner, type CopyOwner } from './saved-session';
import { sessionStore } from './session-store';

/** Call before the saved session is replaced by that of `arriving`. */
export async function noteAbsentOwner(arriving: CopyOwner): Promise<void> {
  const last = await sessionStore.load();
  const leaving = last && !last.isLeaving ? [{ server: last.server, userId: last.userId }] : [];
  const absent = [...(await sessionStore.loadAbsent()), ...leaving];
  if (absent.length === 0) return;
  await sessionStore.saveAbsent(absent.filter((owner) => !isSameOwner(owner, arriving)));
}

/** A refresh token starts with its user's id, and that much is enough to hear of a deletion. */
async function wasDeleted({ server, userId }: CopyOwner): Promise<boolean> {
  const refusal = await createAuthApi(await connect(server), {})
    .refresh(`${userId}.`)
    .catch((error: unknown) => error);
  return refusal instanceof ApiError && refusal.code === 'account_deleted';
}

export async function eraseCopiesOfDeletedOwners(): Promise<void> {
  for (const owner of await sessionStore.loadAbsent()) {
    if (!(await wasDeleted(owner))) continue;
    await eraseLocalCopy(owner);
    const absent = await sessionStore.loadAbsent();
    await sessionStore.saveAbsent(absent.filter((other) => !isSameOwner(other, owner)));
  }
}
