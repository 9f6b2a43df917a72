import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { View } from 'react-native';

import { Button, Card, Text, useFeedback } from '@/components/ui';
import { leewayFor, paymentDueIn, waysToPay, type Worksheet } from '@bookkeeping/core/tax';

import { Answer } from './Answer';

export function PayCard({ worksheet, onRecord }: { worksheet: Worksheet; onRecord: () => void }) {
  const { toastError } = useFeedback();
  const { year, filed_on } = worksheet;
  const payment = paymentDueIn(worksheet);
  const ways = waysToPay(worksheet);
  const isOpen = worksheet.on <= payment.due_date && ways.length > 0;
  const leeway = leewayFor(payment);

  return (
    <Card role="group" aria-label="What to pay" className="grow justify-between">
      <Answer worksheet={worksheet} />
      {isOpen && leeway !== null && <Text>{leeway}</Text>}
      <View className="gap-2 md:flex-row md:flex-wrap">
        {ways.map(({ label, url }, index) => (
          <Button
            key={url}
            role="link"
            label={label}
            icon="open-outline"
            variant={index === 0 ? 'primary' : 'secondary'}
            className="md:grow md:basis-[45%]"
            onPress={() => openURL(url).catch(toastError)}
          />
        ))}
        <Button
          label={filed_on ? 'Get its package, or reopen it' : 'Record payment'}
          variant="tinted"
          className="md:grow md:basis-[45%]"
          onPress={filed_on ? () => router.push(`/finish?year=${year}`) : onRecord}
        />
      </View>
      {isOpen && (
        <Text variant="hint">{ways.map(({ hint }) => hint).join(' ')} Then record it here.</Text>
      )}
    </Card>
  );
}
