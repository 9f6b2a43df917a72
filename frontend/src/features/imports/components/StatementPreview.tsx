import { useState } from 'react';

import { Button, Card, Notice, WorkProgress } from '@/components/ui';
import { withDirection, type StatementFile } from '@bookkeeping/core/files/statements';
import { countEntries } from '@bookkeeping/core/model';

import { AccountField } from './AccountField';
import { DirectionCard } from './DirectionCard';
import { PreviewScreen, type OpenedFile } from './FileImport';
import { MappingFields } from './MappingFields';
import { MatchesCard } from './MatchesCard';
import { PlanRows, PlanTotals } from './PlanSummary';
import { RepeatsCard } from './RepeatsCard';
import { SkippedRows } from './SkippedRows';
import { useImportDraft } from '../hooks/use-import-draft';
import { useSaveImport } from '../hooks/use-save-import';

interface StatementPreviewProps {
  file: OpenedFile<StatementFile>;
  onImported: (outcome: string) => void;
}

/** A whole screen: how an opened file is read, what it gives, and the button that imports it. */
export function StatementPreview({ file, onImported }: StatementPreviewProps) {
  const draft = useImportDraft(file.content);
  const saving = useSaveImport();
  const [declined, setDeclined] = useState<readonly string[]>([]);
  const [isAnswered, setAnswered] = useState(false);
  const { plan, read, reading } = draft;
  const unsureRow = draft.doubts.flip_signs ? read?.example : undefined;
  const entries = countEntries(plan?.fresh.length ?? 0);

  async function importAll() {
    if (!plan) return;
    const matches = plan.matches.filter(({ entry }) => !declined.includes(entry.id));
    if (!(await saving.save({ ...plan, matches }, reading, file.name))) return;
    onImported(`Imported ${entries}`);
    file.close();
  }

  function obstacle() {
    if (!read) return 'Reading the file';
    if (read.problem) return 'Choose the columns first';
    if (unsureRow && !isAnswered) return 'Answer the question first';
    if (!reading.account) return 'Name the account first';
    return plan?.fresh.length ? undefined : 'Nothing new to import';
  }

  const footer = draft.progress ? (
    <WorkProgress {...draft.progress} />
  ) : (
    <Button
      label={obstacle() ?? `Import ${entries}`}
      disabled={obstacle() !== undefined || !draft.isCurrent}
      busy={saving.isBusy}
      onPress={importAll}
    />
  );

  return (
    <PreviewScreen file={file} footer={footer}>
      {read?.problem && <Notice tone="caution" message={`${read.problem} Choose it below.`} />}
      {unsureRow && (
        <DirectionCard
          row={unsureRow}
          isAnswered={isAnswered}
          onAnswer={(isIn) => {
            setAnswered(true);
            draft.setMapping(
              withDirection(read?.reading.mapping ?? reading.mapping, unsureRow, isIn),
            );
          }}
        />
      )}
      {!read?.problem && <PlanTotals plan={plan} />}
      {plan && (
        <RepeatsCard
          {...plan.repeated}
          value={!draft.keepsRepeats}
          onChange={(isSame) => draft.setKeepsRepeats(!isSame)}
        />
      )}
      <Card form>
        <AccountField
          value={draft.account}
          source={reading.mapping.source}
          isRemembered={draft.isRemembered}
          onChange={draft.setAccount}
        />
        <MappingFields
          file={file.content}
          mapping={reading.mapping}
          doubts={draft.doubts}
          onChange={draft.setMapping}
        />
      </Card>
      {plan && <MatchesCard matches={plan.matches} declined={declined} onChange={setDeclined} />}
      {read && <SkippedRows skipped={read.skipped} />}
      {plan && <PlanRows plan={plan} />}
    </PreviewScreen>
  );
}
