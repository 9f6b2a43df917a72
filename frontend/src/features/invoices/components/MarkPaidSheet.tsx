import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { AmountField, DateField, useSchemaForm } from '@/components/form';
import {
  Button,
  ListRow,
  RowGroup,
  SectionLabel,
  Sheet,
  Text,
  Toggle,
  useFeedback,
} from '@/components/ui';
import { useLedger } from '@/hooks/use-ledger';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import { newId } from '@/services/ids';
import {
  asOverpayment,
  balanceOf,
  describeDeposit,
  describePayment,
  hasSalesTax,
  likelyPaymentOf,
  matchingDeposits,
  paymentFormSchema,
  payWithDeposit,
  recordPayment,
  settleWithoutPayment,
} from '@bookkeeping/core/invoices';
import {
  formatMoney,
  parseAmount,
  plainAmount,
  type Changes,
  type Invoice,
} from '@bookkeeping/core/model';

export function MarkPaidSheet({ invoice, onClose }: { invoice: Invoice; onClose: () => void }) {
  const books = useLedger('entries', 'clients', 'invoices');
  const today = useToday();
  const save = useSave();
  const { confirm } = useFeedback();
  const balance = balanceOf(invoice);
  const deposits = useMemo(() => matchingDeposits(books, invoice), [books, invoice]);
  const [isBooked, setIsBooked] = useState(balance === 0);
  const { control, handleSubmit, formState } = useSchemaForm(paymentFormSchema(today, !isBooked), {
    day: today,
    amount_cents: plainAmount(likelyPaymentOf(invoice, today)),
  });
  const typedCents = parseAmount(useWatch({ control, name: 'amount_cents' }));

  async function record(changes: Changes) {
    if (await save(changes, changes.invoices?.length ? 'Marked as paid' : 'Part payment recorded'))
      onClose();
  }

  const submit = handleSubmit(async (payment) => {
    if (isBooked) return record(settleWithoutPayment(books, invoice, payment.day));
    const changes = recordPayment(books, invoice, payment, newId);
    if (payment.amount_cents <= balance) return record(changes);

    const isMeant = await confirm({
      title: `Did they pay ${formatMoney(payment.amount_cents - balance)} more than they owe?`,
      message: 'It all counts as income. If you pay the difference back, add that as a refund.',
      confirmLabel: 'Record it',
      harmless: true,
    });
    if (isMeant) await record(asOverpayment(changes, invoice));
  });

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
      {!isBooked && (
        <AmountField
          control={control}
          name="amount_cents"
          label="Amount paid"
          hint={describePayment(invoice, typedCents)}
        />
      )}
      <DateField
        control={control}
        name="day"
        past
        label="Date paid"
        hint={
          isBooked && hasSalesTax(invoice)
            ? 'Split its sales tax out of the entry that you have.'
            : undefined
        }
      />
      <Toggle
        label="Already in my books"
        hint="The invoice closes, and no income is added. Use this for a write-off too."
        value={isBooked}
        onChange={setIsBooked}
      />
      <Button
        label={isBooked ? 'Save as paid' : 'Add to income'}
        variant={deposits.length > 0 ? 'secondary' : 'primary'}
        busy={formState.isSubmitting}
        onPress={submit}
      />
    </Sheet>
  );
}
