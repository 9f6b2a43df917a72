import { useState } from 'react';

import { ListRow, OptionSheet, RowGroup, Sheet, type IconName } from '@/components/ui';
import { showEntries } from '@/features/entries';
import { PastImports } from '@/features/imports';
import { useRows } from '@/hooks/use-books';
import { useLedger } from '@/hooks/use-ledger';
import { useSave } from '@/hooks/use-save';
import { closeAccount, describeAccount, listAccounts, mergeAccount } from '@bookkeeping/core/books';
import { formatDay, type Account, type Changes } from '@bookkeeping/core/model';

import { ClosingSheet, EditAccountSheet } from './account-forms';

/** All that can be done with an account, above its imports. */
export function AccountSheet({ account, onClose }: { account: Account; onClose: () => void }) {
  const others = listAccounts(useLedger().ledger).filter(({ id }) => id !== account.id);
  const merged = useRows('accounts').filter(({ merged_into }) => merged_into === account.id);
  const save = useSave();
  const [step, setStep] = useState<'edit' | 'merge' | 'close'>();

  async function onSave(changes: Changes, done: string) {
    if (await save(changes, done)) onClose();
  }

  if (step === 'edit') return <EditAccountSheet {...{ account, onSave, onClose }} />;
  if (step === 'close') return <ClosingSheet {...{ account, onSave, onClose }} />;
  if (step === 'merge') {
    return (
      <OptionSheet<number>
        label={`Merge ${account.name} into`}
        options={others.map((other, value) => ({
          value,
          label: other.name,
          hint: describeAccount(other),
        }))}
        value={null}
        onChange={(at) => save(mergeAccount(account, others[at] ?? null), 'Accounts merged')}
        onClose={onClose}
      />
    );
  }

  const item = (icon: IconName, title: string, subtitle: string, onPress: () => unknown) => (
    <ListRow key={title} {...{ icon, title, subtitle, onPress }} aria-label={title} />
  );
  return (
    <Sheet title={account.name} onClose={onClose}>
      <RowGroup>
        {item('list-outline', 'See its entries', 'All that its statements list', () =>
          showEntries({ account: account.id }),
        )}
        {item('create-outline', 'Edit', 'Its name, and whether it is business only', () =>
          setStep('edit'),
        )}
        {others.length > 0 &&
          item(
            'git-merge-outline',
            'Merge into another',
            'If it is one account under two names',
            () => setStep('merge'),
          )}
        {merged.map((part) =>
          item(
            'git-branch-outline',
            `Separate ${part.name}`,
            'It was merged into this account',
            () => onSave(mergeAccount(part, null), 'Accounts separated'),
          ),
        )}
        {account.closed_on
          ? item('lock-open-outline', 'Reopen', `Closed on ${formatDay(account.closed_on)}`, () =>
              onSave(closeAccount(account, null), 'Account reopened'),
            )
          : item('lock-closed-outline', 'Mark as closed', 'Its entries stay in your books', () =>
              setStep('close'),
            )}
      </RowGroup>
      <PastImports account={account} />
    </Sheet>
  );
}
