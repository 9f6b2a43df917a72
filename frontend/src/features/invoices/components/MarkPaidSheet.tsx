import { useMemo, useState } from 'react';

import { DateField, useSchemaForm } from '@/components/form';
import { Button, ListRow, RowGroup, SectionLabel, Sheet, Text, Toggle } from '@/components/ui';
import { useBooks } from '@/hooks/use-books';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import {
  balanceOf,
  linkDeposit,
  markPaid,
  markPaidWithoutEntry,
  matchingDeposits,
  paymentFormSchema,
} from '@bookkeeping/core/invoices';
import {
  formatDay,
  formatMoney,
  invoiceTotals,
  type Changes,
  type Invoice,
} from '@bookkeeping/core/model';

function describeEffect(invoice: Invoice, isBooked: boolean): string {
  const [effect, taxNote] = isBooked
    ? ['Adds nothing to your entries.', 'Split its sales tax out of the entry that you have.']
    : [
        `Adds ${formatMoney(balanceOf(invoice))} to your entries on this day.`,
        'Its sales tax is not counted as income.',
      ];
  return invoiceTotals(invoice).tax_cents > 0 ? `${effect} ${taxNote}` : effect;
}

export function MarkPaidSheet({ invoice, onClose }: { invoice: Invoice; onClose: () => void }) {
  const books = useBooks('entries', 'categories');
  const today = useToday();
  const save = useSave();
  const deposits = useMemo(() => matchingDeposits(books, invoice), [books, invoice]);
  const { control, handleSubmit, formState } = useSchemaForm(paymentFormSchema(today), {
    day: today,
  });
  const [isBooked, setIsBooked] = useState(false);

  async function record(changes: Changes) {
    if (await save(changes, 'Marked as paid')) onClose();
  }

  return (
    <Sheet title="Mark paid" onClose={onClose}>
      {deposits.length > 0 && (
        <>
          <Text>Is the payment already in your books? Link it, so that it counts once.</Text>
          <RowGroup>
            {deposits.map((deposit) => (
              <ListRow
                key={deposit.id}
                icon="link-outline"
                tone="positive"
                title={deposit.vendor ?? deposit.note ?? 'Income'}
                subtitle={`Link this deposit of ${formatDay(deposit.date)}`}
                amount={formatMoney(deposit.amount_cents)}
                onPress={() => record(linkDeposit(books, invoice, deposit))}
              />
            ))}
          </RowGroup>
          <SectionLabel>Or add it</SectionLabel>
        </>
      )}
      <DateField
        control={control}
        name="day"
        label="Date paid"
        hint={describeEffect(invoice, isBooked)}
      />
      <Toggle
        label="Already in my books"
        hint="As part of a larger deposit, or less a fee."
        value={isBooked}
        onChange={setIsBooked}
      />
      <Button
        label={isBooked ? 'Save as paid' : 'Add to income'}
        variant={deposits.length > 0 ? 'secondary' : 'primary'}
        busy={formState.isSubmitting}
        onPress={handleSubmit(({ day }) =>
          record(isBooked ? markPaidWithoutEntry(invoice, day) : markPaid(books, invoice, day)),
        )}
      />
    </Sheet>
  );
}
