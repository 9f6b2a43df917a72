import { useState } from 'react';
import { Linking, View } from 'react-native';

import { Field, useLeaveGuard } from '@/components/form';
import { Button, Card, EmptyState, Screen, TextBox, useFeedback } from '@/components/ui';
import { useProfile, useRow } from '@/hooks/use-books';
import { useToday } from '@/hooks/use-today';
import { canShareText, shareText } from '@/services/share-text';
import { mailtoLink, reminderLetter, standingOf } from '@bookkeeping/core/invoices';

import { MissingInvoice } from '../components/MissingInvoice';
import { useRoutedInvoice } from '../hooks/use-routed-invoice';

export function ReminderScreen() {
  const invoice = useRoutedInvoice();
  const client = useRow('clients', invoice?.client_id);
  const profile = useProfile();
  const today = useToday();
  const { toastError } = useFeedback();
  const [edited, setEdited] = useState<string>();
  const [handedOver, setHandedOver] = useState<string>();
  useLeaveGuard(edited !== handedOver);
  if (!invoice) return <MissingInvoice />;

  const page = {
    eyebrow: `Invoice ${invoice.number}`,
    title: 'Reminder',
    back: `/invoices/${invoice.id}`,
  } as const;
  if (standingOf(invoice, today) !== 'overdue') {
    return (
      <Screen narrow {...page}>
        <EmptyState
          icon="checkmark-circle-outline"
          title="No reminder is needed"
          message="This invoice is not overdue."
        />
      </Screen>
    );
  }

  const { subject, text: proposed } = reminderLetter({ invoice, client, profile }, today);
  const text = edited ?? proposed;
  const noteHandOver = () => setHandedOver(edited);
  const openMailApp = () =>
    Linking.openURL(mailtoLink(client?.email, { subject, text })).then(noteHandOver, () =>
      toastError('No mail app opened. Share or copy the message instead.'),
    );

  return (
    <Screen
      narrow
      {...page}
      footer={
        <View className="flex-row flex-wrap gap-3">
          {canShareText() && (
            <Button
              label="Share"
              icon="share-outline"
              variant="secondary"
              className="flex-auto"
              onPress={() => void shareText(subject, text).then(noteHandOver, toastError)}
            />
          )}
          <Button
            label="Open in mail app"
            icon="mail-outline"
            className="flex-auto"
            onPress={openMailApp}
          />
        </View>
      }
    >
      <Card form>
        <Field
          label="Message"
          hint={`Nothing goes to ${client?.email ?? 'your client'} until you send it yourself.`}
        >
          <TextBox
            multiline
            numberOfLines={20}
            label="Message"
            value={text}
            onChangeText={setEdited}
          />
        </Field>
      </Card>
    </Screen>
  );
}
