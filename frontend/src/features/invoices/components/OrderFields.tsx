import { useState } from 'react';

import { AmountField, FieldRow, TextField } from '@/components/form';
import { Button } from '@/components/ui';

import type { InvoiceControl } from './invoice-control';

/** Out of the way until they are asked for, unless they are `inUse` already. */
export function OrderFields({ control, inUse }: { control: InvoiceControl; inUse: boolean }) {
  const [isShown, setIsShown] = useState(inUse);
  if (!isShown) {
    return (
      <Button
        small
        variant="plain"
        icon="add"
        label="PO number or deposit"
        className="self-start"
        onPress={() => setIsShown(true)}
      />
    );
  }
  return (
    <FieldRow>
      <TextField
        inRow
        control={control}
        name="po_number"
        label="PO number"
        hint="Your client’s order."
        autoCorrect={false}
      />
      <AmountField
        inRow
        control={control}
        name="deposit_cents"
        label="Deposit"
        hint="The part due now."
      />
    </FieldRow>
  );
}
