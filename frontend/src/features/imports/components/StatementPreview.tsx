import { useState } from 'react';

import { Button, Card, Notice, WorkProgress } from '@/components/ui';
import { useSave } from '@/hooks/use-save';
import { linksFor } from '@bookkeeping/core/books';
import { whyEmpty, type MoneyFile } from '@bookkeeping/core/files/statements';
import { countEntries } from '@bookkeeping/core/model';

import { AccountFields } from './AccountFields';
import { PreviewScreen, type OpenedFile } from './FileImport';
import { MappingFields } from './MappingFields';
import { idOfMatch, MatchesCard } from './MatchesCard';
import { PreviewRows, PreviewTotals } from './PreviewSummary';
import { QuestionCard } from './QuestionCard';
import { SkippedRows } from './SkippedRows';
import { useImportDraft } from '../hooks/use-import-draft';

interface StatementPreviewProps {
  file: OpenedFile<MoneyFile>;
  onImported: (outcome: string) => void;
}

/** A whole screen: how an opened file is read, what it gives, and the button that imports it. */
export function StatementPreview({ file, onImported }: StatementPreviewProps) {
  const draft = useImportDraft(file.content, file.name);
  const save = useSave();
  const [declined, setDeclined] = useState<readonly string[]>([]);
  const [isSaving, setSaving] = useState(false);
  const { planned, read } = draft;
  const [question] = read?.questions ?? [];
  const problem = read && whyEmpty(read);
  const what = planned?.rows.length ? countEntries(planned.rows.length) : 'the statement';

  async function importAll() {
    if (!planned) return;
    setSaving(true);
    const apart = planned.matches.filter((match) => declined.includes(idOfMatch(match)));
    if (!(await save({ ...planned.changes, links: linksFor(apart, false) })))
      return setSaving(false);
    onImported(`Imported ${what}`);
    file.close();
  }

  function obstacle() {
    if (!read) return 'Reading the file';
    if (question) return 'Answer the question first';
    if (!planned) return 'Name the account first';
    return planned.isNews ? undefined : 'Nothing new to import';
  }

  const footer = draft.progress ? (
    <WorkProgress {...draft.progress} />
  ) : (
    <Button
      label={obstacle() ?? `Import ${what}`}
      disabled={obstacle() !== undefined || !draft.isCurrent}
      busy={isSaving}
      onPress={importAll}
    />
  );

  return (
    <PreviewScreen file={file} footer={footer}>
      {problem && <Notice tone="caution" message={problem} />}
      {question && <QuestionCard question={question} onAnswer={draft.answer} />}
      {!problem && <PreviewTotals preview={planned} />}
      {read && (
        <Card form>
          {read.statements.map(({ account }, index) => (
            <AccountFields
              key={index}
              value={draft.destinations[index]}
              read={account}
              label={read.statements.length > 1 ? `Account ${index + 1}` : 'Account'}
              isRemembered={draft.isRemembered}
              onChange={(choice) => draft.choose(index, choice)}
            />
          ))}
          <MappingFields file={file.content} read={read} onAnswer={draft.answer} />
        </Card>
      )}
      {planned && (
        <MatchesCard matches={planned.matches} declined={declined} onChange={setDeclined} />
      )}
      {read && <SkippedRows skipped={read.skipped} />}
      {planned && <PreviewRows rows={planned.rows} />}
    </PreviewScreen>
  );
}
