import {
  dateOrderOf,
  guessMapping,
  INVOICE_FIELD_LABELS,
  missingFields,
  openInvoiceFile,
  readInvoices,
} from '@bookkeeping/core/files/invoices';
import { DEFAULT_TIME_ZONE } from '@bookkeeping/core/model';

import type { Reader } from './reader';

export const read: Reader = async (bytes, warn) => {
  const table = await openInvoiceFile(bytes);
  const mapping = guessMapping(table);
  const missing = missingFields(mapping.columns).map((field) => INVOICE_FIELD_LABELS[field]);
  if (missing.length > 0) throw new Error(`No column was found for: ${missing.join(', ')}.`);

  const { doubt } = dateOrderOf(table, mapping.columns);
  if (doubt) warn(doubt);
  const { invoices, skipped } = readInvoices(table, mapping, DEFAULT_TIME_ZONE);
  for (const { line, reason } of skipped) warn(`line ${line}: ${reason}`);
  if (invoices.length === 0) {
    throw new Error(`No invoice of this file can be imported. ${skipped[0]?.reason ?? ''}`.trim());
  }

  return {
    invoices: invoices.map(
      ({ number, client, issue_date, due_date, total_cents, status, paid_cents }) => ({
        number,
        client,
        issue_date,
        due_date,
        total_cents,
        status,
        paid_cents,
      }),
    ),
  };
};
