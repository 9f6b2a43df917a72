import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { useDeleteEntries } from '@/features/entries';
import { HistoryButton } from '@/features/sync';
import { useHasAccounts } from '@/hooks/use-ledger';
import type { LedgerRow } from '@bookkeeping/core/books';

import { JoinSheet } from './sources/JoinSheet';

interface EntryActionsProps {
  entry: LedgerRow;
  isEdited: boolean;
  onDone: () => void;
}

/** What else can be done with a saved entry. */
export function EntryActions({ entry, isEdited, onDone }: EntryActionsProps) {
  const deleteEntries = useDeleteEntries();
  const hasAccounts = useHasAccounts();
  const [isJoining, setJoining] = useState(false);

  return (
    <>
      {hasAccounts && (
        <Button
          label="Same money as another entry"
          icon="git-merge-outline"
          variant="secondary"
          disabled={isEdited}
          onPress={() => setJoining(true)}
        />
      )}
      {hasAccounts && isEdited && (
        <Text variant="hint" className="text-center">
          Save your changes before you join or part entries.
        </Text>
      )}
      {isJoining && <JoinSheet entry={entry} onJoined={onDone} onClose={() => setJoining(false)} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Duplicate"
          icon="copy-outline"
          variant="secondary"
          className="flex-auto"
          onPress={() => router.replace({ pathname: '/entries/new', params: { copy: entry.id } })}
        />
        {entry.entries.length > 0 && (
          <HistoryButton table="entries" id={entry.id} className="flex-auto" onRestored={onDone} />
        )}
        <Button
          label="Delete"
          aria-label="Delete entry"
          icon="trash-outline"
          variant="destructive"
          className="flex-auto"
          onPress={async () => (await deleteEntries([entry])) && onDone()}
        />
      </View>
    </>
  );
}
