import { useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { ScrollView, View } from 'react-native';

import { Field, useSuggestions } from '@/components/form';
import { Chip, TextBox } from '@/components/ui';
import { useLedger } from '@/hooks/use-ledger';
import {
  completePayee,
  findPayee,
  knownPayees,
  suggestPayees,
  usualFiling,
  withoutArchived,
  type Payee,
} from '@bookkeeping/core/books';
import type { EntryType } from '@bookkeeping/core/model';

import type { EntryForm } from '../hooks/use-entry-form';

const PAYEES = {
  expense: { name: 'vendor', label: 'Vendor', placeholder: 'Who you paid' },
  income: { name: 'client', label: 'Client', placeholder: 'Who paid you' },
} as const;

interface PayeeFieldProps {
  form: EntryForm;
  type: EntryType;
  isNew: boolean;
  doubtful: boolean;
  onSubmit: () => void;
}

/** The vendor or the client. It completes as it is typed, and brings their last category. */
export function PayeeField({ form, type, isNew, doubtful, onSubmit }: PayeeFieldProps) {
  const { name, label, placeholder } = PAYEES[type];
  const { field, fieldState } = useController({ control: form.control, name });
  // Read once, or the form's own save would go through all the entries again before it closes.
  const [books] = useState(useLedger('categories', 'clients'));
  const payees = useMemo(() => knownPayees(books, type), [books, type]);
  const filingFor = (payee?: Payee) => withoutArchived(usualFiling(type, payee), books);
  const suggest = useSuggestions(form, filingFor());

  const change = (text: string) => {
    field.onChange(text);
    if (isNew) suggest(filingFor(findPayee(payees, text)));
  };

  const typed = field.value.trim();
  const isUnknown = fieldState.isDirty && typed !== '' && !findPayee(payees, typed);
  const suggestions = isUnknown || (isNew && !typed) ? suggestPayees(payees, typed) : [];
  const completion = isUnknown ? completePayee(suggestions, typed) : undefined;
  const state = { label, doubtful: doubtful && !fieldState.isDirty };

  return (
    <Field
      {...state}
      error={fieldState.error?.message}
      hint={
        isUnknown && type === 'income' ? `“${typed}” will be added to your clients.` : undefined
      }
    >
      <TextBox
        {...state}
        ref={field.ref}
        value={field.value}
        placeholder={placeholder}
        invalid={fieldState.invalid}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        blurOnSubmit={false}
        onChangeText={change}
        onSubmitEditing={completion ? () => change(completion.name) : onSubmit}
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
        >
          <View className="flex-row gap-2">
            {suggestions.map((payee) => (
              <Chip
                key={payee.key}
                label={payee.name}
                aria-label={`Use ${payee.name}`}
                active={payee === completion}
                onPress={() => change(payee.name)}
              />
            ))}
          </View>
        </ScrollView>
      )}
    </Field>
  );
}
