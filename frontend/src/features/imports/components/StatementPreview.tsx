import { useState } from 'react';

import { Button, Card, Notice, Screen } from '@/components/ui';
import { useBooks } from '@/hooks/use-books';
import { useSave } from '@/hooks/use-save';
import { nowInstant } from '@/services/clock';
import { newId } from '@/services/ids';
import { importChanges, type StatementFile } from '@bookkeeping/core/imports';
import { countOf } from '@bookkeeping/core/model';

import { AccountField } from './AccountField';
import { MappingFields } from './MappingFields';
import { MatchesCard } from './MatchesCard';
import { PlanRows, PlanTotals, SkippedRows } from './PlanSummary';
import { useImportDraft } from '../hooks/use-import-draft';

interface StatementPreviewProps {
  name: string;
  file: StatementFile;
  onChooseAnother: () => void;
  onImported: (outcome: string) => void;
}

const nextFrame = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/** A whole screen: how an opened file is read, what it gives, and the button that imports it. */
export function StatementPreview({
  name,
  file,
  onChooseAnother,
  onImported,
}: StatementPreviewProps) {
  const books = useBooks('entries', 'imports', 'rules', 'categories');
  const save = useSave();
  const draft = useImportDraft(file);
  const [declined, setDeclined] = useState<readonly string[]>([]);
  const [saving, setSaving] = useState(false);
  const { plan, mapping } = draft;
  const entries = countOf(plan.fresh.length, 'entry', 'entries');

  async function importAll() {
    setSaving(true);
    // Lets the button show that it is busy before a long file takes the thread.
    await nextFrame();
    const matches = plan.matches.filter(({ entry }) => !declined.includes(entry.id));
    const statement = {
      id: newId(),
      account: draft.account.trim(),
      file_name: name,
      imported_at: nowInstant(),
      layout: file.layout,
      mapping,
    };
    const changes = importChanges(books, { ...plan, matches }, statement);
    if (await save(changes)) onImported(`Imported ${entries}`);
    else setSaving(false);
  }

  return (
    <Screen
      narrow
      eyebrow={name}
      title="Import a statement"
      back="/entries"
      footer={
        <Button
          label={plan.fresh.length > 0 ? `Import ${entries}` : 'Nothing new to import'}
          disabled={!draft.isReady}
          busy={saving}
          onPress={importAll}
        />
      }
    >
      {draft.problem ? (
        <Notice tone="caution" message={`${draft.problem} Choose it below.`} />
      ) : (
        <PlanTotals plan={plan} />
      )}
      <Card form>
        <AccountField value={draft.account} onChange={draft.setAccount} />
        <MappingFields
          file={file}
          mapping={mapping}
          doubts={draft.doubts}
          onChange={draft.setMapping}
        />
      </Card>
      <MatchesCard matches={plan.matches} declined={declined} onChange={setDeclined} />
      <SkippedRows skipped={draft.skipped} />
      <PlanRows movements={plan.fresh} />
      <Button variant="plain" label="Choose another file" onPress={onChooseAnother} />
    </Screen>
  );
}
