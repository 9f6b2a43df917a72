import { Notice } from '@/components/ui';
import { whyEmpty } from '@bookkeeping/core/files/statements';
import { countEntries } from '@bookkeeping/core/model';

import { AccountSummary } from './AccountSummary';
import type { Correcting } from './CorrectionSheet';
import { MatchesCard } from './MatchesCard';
import { PreviewRows } from './PreviewRows';
import { SkippedRows } from './SkippedRows';
import { YearComparison } from './YearComparison';
import type { Batch } from '../hooks/use-batch';

interface BatchSummaryProps {
  batch: Batch;
  /** The ids of the matches that the user says are different money. */
  declined: readonly string[];
  onDecline: (declined: string[]) => void;
  onCorrect: (what: Correcting) => void;
}

/** What a batch adds, by account. What may be missing stands above it. */
export function BatchSummary({ batch, declined, onDecline, onCorrect }: BatchSummaryProps) {
  const { files, move, plan } = batch;
  if (!plan) return null;
  const skipped = files.flatMap(({ name, read, parts }) =>
    parts.length === 0
      ? []
      : read.skipped.map((row) => (files.length > 1 ? { ...row, file: name } : row)),
  );

  return (
    <>
      {files.map((file) => {
        const problem = whyEmpty(file.read);
        const action = {
          label: 'Correct the columns',
          onPress: () => onCorrect({ files: [file], parts: [] }),
        };
        return (
          problem && (
            <Notice
              key={file.id}
              tone="negative"
              title={file.name}
              message={problem}
              action={file.content.columns.length > 0 ? action : undefined}
            />
          )
        );
      })}
      <SkippedRows skipped={skipped.filter(({ unreadable }) => unreadable)} />
      {move && <YearComparison tool={move.tool} years={plan.years} />}
      {plan.accounts.map((account) => (
        <AccountSummary
          key={account.id}
          account={account}
          onUse={(use) => batch.setUse(account.id, use)}
          onChange={() =>
            onCorrect({ parts: account.parts, files: account.parts.map(({ file }) => file) })
          }
        />
      ))}
      {plan.known > 0 && plan.rows.length > 0 && (
        <Notice
          tone="neutral"
          message={`Skipping ${countEntries(plan.known)} that another file has too.`}
        />
      )}
      <MatchesCard matches={plan.matches} declined={declined} onChange={onDecline} />
      <PreviewRows rows={plan.rows} />
      <SkippedRows skipped={skipped.filter(({ unreadable }) => !unreadable)} />
    </>
  );
}
