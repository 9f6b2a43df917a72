import type { BooksStore } from './books-store';
import { live, type Changes } from '../../model';

/** For a file that will never reach the server: no row may go on saying that it has one. */
export function withoutFile(store: Pick<BooksStore, 'rows'>, key: string, now: string) {
  const receipts = store.rows('receipts').filter(({ image_key }) => image_key === key);
  const entries = store
    .rows('entries')
    .filter(({ receipt_id }) => receipt_id && receipts.some(({ id }) => id === receipt_id));
  const invoices = store.rows('invoices').filter(({ pdf_key }) => pdf_key === key);
  const profiles = store.rows('profiles').filter(({ logo_key }) => logo_key === key);
  return {
    entries: entries.map((entry) => ({ ...entry, receipt_id: null })),
    invoices: invoices.map((invoice) => ({ ...invoice, pdf_key: null })),
    profiles: profiles.map((profile) => ({ ...profile, logo_key: null })),
    receipts: live(receipts).map((receipt) => ({ ...receipt, deleted_at: now })),
  } satisfies Changes;
}
