import type { Kysely } from 'kysely';

import { addLookup } from './synced-tables';

export const up = (db: Kysely<unknown>) => addLookup(db, 'entries', 'import_key');
