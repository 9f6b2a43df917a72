import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';

import { NO_CONTENT } from '@/api/http';
import { Field, SubmitCall } from '@/components/form';
import { Card, CardHead, Notice, Screen, Text, TextBox } from '@/components/ui';
import { useApi, useSession } from '@/providers/use-session';

const WORD = 'DELETE';
const LABEL = `Type ${WORD} to confirm`;

export function DeleteAccountScreen() {
  const api = useApi();
  const { manager } = useSession();
  const [typed, setTyped] = useState('');
  const deletion = useMutation({
    async mutationFn() {
      await api.call(NO_CONTENT, { method: 'delete', url: '/account' });
      await manager.end('deleted');
    },
  });

  return (
    <Screen narrow back="/settings" eyebrow="Account" title="Delete account">
      <Notice
        tone="caution"
        title="Keep a copy for your tax records"
        message="The IRS can ask for your records for three years or more after you file."
        action={{ label: 'Export all data', onPress: () => router.push('/settings/export') }}
      />
      <Card form>
        <CardHead icon="trash-outline" tone="negative" title="This cannot be undone" />
        <Text>
          Your entries, invoices, trips and receipts are removed from this device now, and from your
          other devices when they next connect. The server erases every row and file within 30 days.
          You can sign up again with the same email.
        </Text>
        <Field label={LABEL}>
          <TextBox
            label={LABEL}
            value={typed}
            onChangeText={setTyped}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Field>
        <SubmitCall
          call={deletion}
          variant="danger"
          label="Delete my account"
          disabled={typed.trim() !== WORD}
          onPress={deletion.mutate}
        />
      </Card>
    </Screen>
  );
}
