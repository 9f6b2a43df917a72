import type { Kysely } from 'kysely';

import { addColumns, JSON_TEXT } from './synced-tables';

export const up = (db: Kysely<unknown>) => addColumns(db, 'clients', { aliases: JSON_TEXT });
