import { openURL } from 'expo-linking';
import { View } from 'react-native';

import { Button, Card, Text, useFeedback } from '@/components/ui';
import { useToday } from '@/hooks/use-today';
import { useViewedYear } from '@/hooks/use-viewed-year';
import { DIRECT_PAY_URL, leewayFor, type NextPayment } from '@bookkeeping/core/tax';

import { Answer } from './Answer';
import { CardFooter } from './CardFooter';

interface PayCardProps {
  payment: NextPayment;
  viewedYear: number;
  onRecord: () => void;
}

export function PayCard({ payment, viewedYear, onRecord }: PayCardProps) {
  const { year, amount_cents, due_date } = payment;
  const [, setYear] = useViewedYear();
  const { toastError } = useFeedback();
  const isOpen = useToday() <= due_date && amount_cents > 0;
  const leeway = leewayFor(payment);

  return (
    <Card role="group" aria-label="What to pay" className="grow justify-between">
      <Answer payment={payment} />
      {isOpen && leeway !== null && <Text>{leeway}</Text>}
      <View className="gap-2 md:flex-row">
        {amount_cents > 0 && (
          <Button
            role="link"
            label="Pay at IRS Direct Pay"
            icon="open-outline"
            className="md:flex-1"
            onPress={() => openURL(DIRECT_PAY_URL).catch(toastError)}
          />
        )}
        <Button label="Record payment" variant="tinted" className="md:flex-1" onPress={onRecord} />
      </View>
      {isOpen && (
        <Text variant="hint">
          On the IRS site, choose Estimated Tax and the year {year}. Then record the payment here.
        </Text>
      )}
      {year !== viewedYear && (
        <CardFooter
          note={`The rest of this page is about ${viewedYear}.`}
          label={`See ${year}`}
          onPress={() => setYear(year)}
        />
      )}
    </Card>
  );
}
