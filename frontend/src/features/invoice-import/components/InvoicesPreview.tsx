import { useMemo, useState } from 'react';

import { Field } from '@/components/form';
import { Button, Card, Notice, Segmented } from '@/components/ui';
import { FilePreview, SkippedRows, type OpenedFile } from '@/features/imports';
import { useProfile } from '@/hooks/use-books';
import { useLedger } from '@/hooks/use-ledger';
import { useSave } from '@/hooks/use-save';
import { openSection } from '@/services/navigation';
import { LEDGER_TABLES } from '@bookkeeping/core/books';
import {
  guessMapping,
  INVOICE_FIELD_LABELS,
  invoiceImportChanges,
  missingFields,
  newlyPaidCents,
  paymentsInBooks,
  planInvoiceImport,
  readInvoices,
  type InvoiceTable,
} from '@bookkeeping/core/files/invoices';
import { countOf, formatMoney } from '@bookkeeping/core/model';

import { ColumnsCard } from './ColumnsCard';
import { PlannedInvoices } from './PlannedInvoices';

const INCOME_CHOICES = [
  { value: true, label: 'Add as income' },
  { value: false, label: 'Don’t add' },
];

const describeFound = (count: number) =>
  count === 0
    ? 'None of it was found in your books.'
    : `${countOf(count, 'payment was', 'payments were')} found in your books, and will count once.`;

/** A whole screen: the columns of an opened file, what they give, and the button that imports it. */
export function InvoicesPreview({ file }: { file: OpenedFile<InvoiceTable> }) {
  const table = file.content;
  const books = useLedger(...LEDGER_TABLES);
  const { time_zone } = useProfile();
  const save = useSave();
  const [mapping, setMapping] = useState(() => guessMapping(table));
  const [bookIncome, setBookIncome] = useState<boolean>();
  const [saving, setSaving] = useState(false);

  const missing = missingFields(mapping.columns).map((field) => INVOICE_FIELD_LABELS[field]);
  const read = useMemo(() => readInvoices(table, mapping, time_zone), [table, mapping, time_zone]);
  const plan = useMemo(() => planInvoiceImport(books, read.invoices), [books, read]);
  const found = useMemo(() => paymentsInBooks(books, plan), [books, plan]);
  const paidCents = useMemo(() => newlyPaidCents(plan), [plan]);
  const isUnanswered = paidCents > 0 && bookIncome === undefined;
  const count = plan.invoices.length + plan.paidSince.length;
  const invoices = countOf(count, 'invoice');
  const [verb, done] =
    count > 0 && plan.invoices.length === 0 ? ['Update', 'Updated'] : ['Import', 'Imported'];

  async function importAll() {
    setSaving(true);
    const changes = invoiceImportChanges(plan, bookIncome ?? false);
    if (await save(changes, `${done} ${invoices}`)) openSection('/invoices');
    else setSaving(false);
  }

  return (
    <FilePreview
      file={file}
      footer={
        <Button
          label={isUnanswered ? 'Answer the income question first' : `${verb} ${invoices}`}
          disabled={isUnanswered || count === 0}
          busy={saving}
          onPress={importAll}
        />
      }
    >
      {missing.length > 0 && (
        <Notice tone="caution" message={`Choose the column for: ${missing.join(', ')}.`} />
      )}
      {paidCents > 0 && (
        <Card>
          <Field
            label={`${formatMoney(paidCents)} of these invoices is paid. Add it to your income?`}
            hint={`${describeFound(found)} Statements that you import later are matched too. A payment with no date gets its deposit’s, or else its invoice’s.`}
          >
            <Segmented
              label="Paid invoices"
              options={INCOME_CHOICES}
              value={bookIncome}
              onChange={setBookIncome}
            />
          </Field>
        </Card>
      )}
      <ColumnsCard table={table} mapping={mapping} onChange={setMapping} />
      <SkippedRows skipped={read.skipped} />
      <PlannedInvoices plan={plan} />
    </FilePreview>
  );
}
