import { router } from 'expo-router';

import { Button, Card, CardHead, Divider, FigureLine, Text } from '@/components/ui';
import type { ClientYear } from '@bookkeeping/core/invoices';
import { countOf, formatDollars, formatMoney } from '@bookkeeping/core/model';

interface FormCheckCardProps {
  year: number;
  thresholdCents: number;
  clients: readonly ClientYear[];
}

export function FormCheckCard({ year, thresholdCents, clients }: FormCheckCardProps) {
  const owing = clients.filter(({ owesForm }) => owesForm);
  return (
    <Card testID="form-check">
      <CardHead
        icon="document-text-outline"
        title="1099 check"
        hint={`Businesses that paid you ${formatDollars(thresholdCents)} or more directly in ${year}`}
      />
      <Text variant="strong">
        {owing.length > 0
          ? `${countOf(owing.length, 'client')} should send you a 1099-NEC`
          : 'No client owes you a 1099-NEC'}
      </Text>
      {owing.map(({ client, paid_cents }) => (
        <FigureLine key={client.id} label={client.name} value={formatMoney(paid_cents)} />
      ))}
      <Divider />
      <Text variant="hint">
        All of your income is taxable, with or without a form. Card and platform payments may be
        reported on a 1099-K instead.
      </Text>
      <Button
        small
        variant="secondary"
        label="Record the 1099s you got"
        onPress={() => router.push(`/finish/received?year=${year}`)}
      />
    </Card>
  );
}
