import { router } from 'expo-router';
import { View } from 'react-native';

import { Button, Sheet, Text } from '@/components/ui';
import { useSave } from '@/hooks/use-save';
import { markMonthsEmpty, monthsThatAre, type AccountYear } from '@bookkeeping/core/books';
import { monthName } from '@bookkeeping/core/model';

interface MonthSheetProps {
  accountYear: AccountYear;
  year: number;
  month: number;
  onClose: () => void;
}

/** For a month that no statement covers whole. */
export function MonthSheet({ accountYear, year, month, onClose }: MonthSheetProps) {
  const { account, months } = accountYear;
  const save = useSave();
  const state = months[month - 1];
  const missing = monthsThatAre(accountYear, 'missing');

  async function mark(chosen: number[], isEmpty: boolean) {
    onClose();
    await save(
      markMonthsEmpty(account, year, chosen, isEmpty),
      isEmpty ? 'Marked empty' : 'Marked missing',
    );
  }

  return (
    <Sheet title={`${monthName(month)} ${year}`} onClose={onClose}>
      <Text color="muted">
        {state === 'empty'
          ? `You said that nothing happened in ${account.name} this month.`
          : `Your files of ${account.name} cover ${state === 'partial' ? 'only part' : 'none'} of this month.`}
      </Text>
      <View className="gap-2">
        <Button label="Import its statement" onPress={() => router.push('/import')} />
        {state === 'empty' ? (
          <Button
            label="Mark it missing again"
            variant="secondary"
            onPress={() => mark([month], false)}
          />
        ) : (
          <Button
            label={state === 'partial' ? 'Nothing else happened' : 'Nothing happened this month'}
            variant="secondary"
            onPress={() => mark([month], true)}
          />
        )}
        {state === 'missing' && missing.length > 1 && (
          <Button
            label={`Nothing in any of the ${missing.length} missing months`}
            variant="plain"
            onPress={() => mark(missing, true)}
          />
        )}
      </View>
    </Sheet>
  );
}
