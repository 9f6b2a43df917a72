import type { Kysely } from 'kysely';

import { addColumns, TEXT, WHOLE } from './synced-tables';

export async function up(db: Kysely<unknown>) {
  await addColumns(db, 'profiles', {
    address: TEXT,
    contact_email: TEXT,
    phone: TEXT,
    days_to_pay: WHOLE,
    invoice_terms: TEXT,
    payment_instructions: TEXT,
  });
  await addColumns(db, 'clients', { contact: TEXT, address: TEXT });
  await addColumns(db, 'invoices', { po_number: TEXT, deposit_cents: WHOLE });
}
