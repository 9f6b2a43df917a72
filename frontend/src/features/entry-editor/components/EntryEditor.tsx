import { useState, type ReactNode } from 'react';
import { FormStateSubscribe } from 'react-hook-form';
import { View } from 'react-native';

import { Button, Column, Columns, Screen } from '@/components/ui';
import { ConflictNotice } from '@/features/sync';
import { useBooks } from '@/hooks/use-books';
import { useToday } from '@/hooks/use-today';
import type { NewPhoto } from '@/providers/use-new-photo';
import {
  blankEntryValues,
  withoutArchived,
  type EntryFormValues,
  type LedgerRow,
} from '@bookkeeping/core/books';

import { EntryActions } from './EntryActions';
import { EntryFields, type DoubtfulFields } from './EntryFields';
import { HowItCounts } from './HowItCounts';
import { ReceiptCard } from './ReceiptCard';
import { useEntryForm } from '../hooks/use-entry-form';
import { EntrySources } from './sources/EntrySources';

interface EntryEditorProps {
  title?: string;
  /** The entry to edit, as it was when the screen opened. Without it, the form adds one. */
  opened?: LedgerRow;
  initial?: Partial<EntryFormValues>;
  /** The photo of `initial`'s new receipt. */
  scanned?: NewPhoto;
  /** Pre-filled fields that the user should check. */
  doubtful?: DoubtfulFields;
  /** Stands above the form until it is saved. */
  notice?: ReactNode;
  /** Offers "Save and add another", and gets what the next entry starts with. */
  onAddAnother?: (kept: Partial<EntryFormValues>) => void;
  /** These take the place of going back, where the form is one step of a screen. */
  step?: { onSaved: () => void; onDiscard: () => void };
}

/** The whole screen that adds or edits an entry. It goes back once that is saved. */
export function EntryEditor({
  title,
  opened,
  initial,
  scanned,
  doubtful = [],
  notice,
  onAddAnother,
  step,
}: EntryEditorProps) {
  const today = useToday();
  const books = useBooks('categories');
  const [values] = useState(() =>
    withoutArchived(
      { ...blankEntryValues(initial?.type ?? 'expense', today), ...initial },
      books,
      opened,
    ),
  );
  const { form, newPhoto, saveThen, leave, lookalikeSheet } = useEntryForm(
    values,
    opened,
    scanned,
    step?.onDiscard,
  );
  const close = () => leave(step?.onSaved ?? '/entries');
  const saveAndClose = () => saveThen(close);
  const saved = opened && { entry: opened, isEdited: form.formState.isDirty, onDone: close };

  const footer = (
    <View className="flex-row flex-wrap justify-end gap-2">
      {onAddAnother && (
        <Button
          label="Save and add another"
          variant="secondary"
          className="grow md:grow-0"
          onPress={() =>
            saveThen(({ type, date, payment_method }) =>
              onAddAnother({ type, date, payment_method }),
            )
          }
        />
      )}
      <FormStateSubscribe
        control={form.control}
        render={({ isSubmitting }) => (
          <Button
            label="Save"
            busy={isSubmitting}
            className="grow-[3] md:w-48 md:grow-0"
            onPress={saveAndClose}
          />
        )}
      />
    </View>
  );

  return (
    <Screen
      eyebrow="Entries"
      title={title ?? (opened ? 'Edit entry' : 'New entry')}
      back="/entries"
      footer={footer}
    >
      <FormStateSubscribe
        control={form.control}
        render={(state) => !state.isSubmitting && !state.isSubmitSuccessful && notice}
      />
      {opened && <ConflictNotice table="entries" id={opened.id} />}
      <Columns>
        <Column main>
          <EntryFields form={form} opened={opened} doubtful={doubtful} onSubmit={saveAndClose} />
        </Column>
        <Column>
          <HowItCounts form={form} />
          {saved && <EntrySources {...saved} />}
          <ReceiptCard form={form} {...newPhoto} />
          {saved && <EntryActions {...saved} />}
        </Column>
      </Columns>
      {lookalikeSheet}
    </Screen>
  );
}
