import { useMemo, useState } from 'react';

import { DateField, useSchemaForm } from '@/components/form';
import { Button, ListRow, RowGroup, SectionLabel, Sheet, Text, Toggle } from '@/components/ui';
import { useLedger } from '@/hooks/use-ledger';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import { newId } from '@/services/ids';
import {
  balanceOf,
  matchingDeposits,
  paymentFormSchema,
  payWithDeposit,
  recordPayment,
  settleWithoutPayment,
  type Deposit,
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

function describeDeposit(invoice: Invoice, { row, pays_cents }: Deposit): string {
  const action = `Link this deposit of ${formatDay(row.date)}`;
  const rest = row.amount_cents - pays_cents;
  if (rest < 0) return `${action}, with a ${formatMoney(-rest)} fee`;
  if (rest > 0) return `${action}, of which ${formatMoney(rest)} is for something else`;
  return pays_cents < balanceOf(invoice) ? `${action} as a part payment` : action;
}

export function MarkPaidSheet({ invoice, onClose }: { invoice: Invoice; onClose: () => void }) {
  const books = useLedger('entries', 'clients');
  const today = useToday();
  const save = useSave();
  const deposits = useMemo(() => matchingDeposits(books, invoice), [books, invoice]);
  const { control, handleSubmit, formState } = useSchemaForm(paymentFormSchema(today), {
    day: today,
  });
  const [isBooked, setIsBooked] = useState(false);

  async function record(changes: Changes) {
    if (await save(changes, changes.invoices?.length ? 'Marked as paid' : 'Part payment recorded'))
      onClose();
  }

  return (
    <Sheet title="Mark paid" onClose={onClose}>
      {deposits.length > 0 && (
        <>
          <Text>Is the payment already in your books? Link it, so that it counts once.</Text>
          <RowGroup>
            {deposits.map((deposit) => (
              <ListRow
                key={deposit.row.id}
                icon="link-outline"
                tone="positive"
                title={deposit.row.vendor ?? deposit.row.note ?? 'Income'}
                subtitle={describeDeposit(invoice, deposit)}
                amount={formatMoney(deposit.row.amount_cents)}
                onPress={() => record(payWithDeposit(books, invoice, deposit, newId))}
              />
            ))}
          </RowGroup>
          <SectionLabel>Or add it</SectionLabel>
        </>
      )}
      <DateField
        control={control}
        name="day"
        past
        label="Date paid"
        hint={describeEffect(invoice, isBooked)}
      />
      <Toggle
        label="Already in my books"
        hint="Within an entry that is not offered here."
        value={isBooked}
        onChange={setIsBooked}
      />
      <Button
        label={isBooked ? 'Save as paid' : 'Add to income'}
        variant={deposits.length > 0 ? 'secondary' : 'primary'}
        busy={formState.isSubmitting}
        onPress={handleSubmit(({ day }) =>
          record(
            isBooked
              ? settleWithoutPayment(books, invoice, day)
              : recordPayment(books, invoice, { day }, newId),
          ),
        )}
      />
    </Sheet>
  );
}
