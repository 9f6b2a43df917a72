import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import * as z from 'zod';

import { checkServer } from '@/api/http';
import { SubmitCall, TextField, useSchemaForm } from '@/components/form';
import { Button, Sheet, Text } from '@/components/ui';
import { useSession } from '@/providers/use-session';

const addressSchema = z.object({
  address: z
    .string()
    .trim()
    .toLowerCase()
    .overwrite((typed) => (typed.includes('://') ? typed : `https://${typed}`).replace(/\/+$/, ''))
    .regex(/^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/, 'Enter an address like books.example.com'),
});

function ServerSheet({ onClose }: { onClose: () => void }) {
  const { manager } = useSession();
  const { control, handleSubmit } = useSchemaForm(addressSchema, { address: manager.serverUrl });
  const choose = useMutation({
    async mutationFn(url: string) {
      await checkServer(url);
      await manager.chooseServer(url);
    },
    onSuccess: onClose,
  });
  const submit = handleSubmit(({ address }) => choose.mutate(address));

  return (
    <Sheet title="Choose a server" onClose={onClose}>
      <Text>
        If you run your own server, enter its address. Each server has its own accounts, and books
        are never sent from one to another.
      </Text>
      <TextField
        control={control}
        name="address"
        label="Server address"
        inputMode="url"
        enterKeyHint="go"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <SubmitCall call={choose} label="Use this server" onPress={submit} />
    </Sheet>
  );
}

export function ServerChoice() {
  const { manager } = useSession();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        small
        variant="plain"
        icon="server-outline"
        label={`Server: ${manager.serverUrl.replace('https://', '')}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ServerSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
