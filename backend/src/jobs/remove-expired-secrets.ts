import type { Context } from '../context';

export async function removeExpiredSecrets({ db, clock }: Context) {
  for (const table of ['sessions', 'one_time_codes', 'attempts'] as const) {
    await db.deleteFrom(table).where('expires_at', '<=', clock().toISOString()).execute();
  }
}
