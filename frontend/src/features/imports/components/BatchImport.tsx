import { useState } from 'react';
import { View } from 'react-native';

import { Button, Screen, WorkProgress } from '@/components/ui';
import { useSave } from '@/hooks/use-save';
import { linksFor } from '@bookkeeping/core/books';
import { countEntries, countOf } from '@bookkeeping/core/model';

import { BatchSummary } from './BatchSummary';
import { CategoryMatches } from './CategoryMatches';
import { CorrectionSheet, type Correcting } from './CorrectionSheet';
import { FileQuestionCard } from './FileQuestionCard';
import { idOfMatch } from './MatchesCard';
import { ProcessorQuestion } from './ProcessorQuestion';
import { Refusal } from './Refusal';
import { useBatch } from '../hooks/use-batch';
import type { OpenedFiles } from '../hooks/use-opened-files';

interface BatchImportProps {
  opened: OpenedFiles;
  onImported: (outcome: string) => void;
}

/** A whole screen, which leads from opened files through their questions to one button. */
export function BatchImport({ opened, onImported }: BatchImportProps) {
  const save = useSave();
  const [isSaving, setSaving] = useState(false);
  const batch = useBatch(opened.files, isSaving);
  const [declined, setDeclined] = useState<readonly string[]>([]);
  const [correcting, setCorrecting] = useState<Correcting>();
  const [confirmedKeys, setConfirmedKeys] = useState<readonly string[]>([]);

  const { asking, move, plan } = batch;
  const [unnamed] = batch.unnamed;
  const keys = move?.categories.map(({ key }) => key) ?? [];
  const unconfirmed = plan && keys.some((key) => !confirmedKeys.includes(key)) ? move : undefined;
  const what = plan?.rows.length
    ? countEntries(plan.rows.length)
    : countOf(batch.files.length, 'file');

  async function importAll() {
    if (!plan) return;
    setSaving(true);
    const apart = plan.matches.filter((match) => declined.includes(idOfMatch(match)));
    if (await save({ ...plan.changes, links: linksFor(apart, false) }))
      onImported(`Imported ${what}`);
    setSaving(false);
  }

  function footer() {
    const progress = opened.progress ?? batch.progress;
    if (progress) return <WorkProgress {...progress} />;
    if (!plan || unconfirmed) return null;
    return (
      <Button
        label={plan.isNews ? `Import ${what}` : 'Nothing new to import'}
        disabled={!plan.isNews || !batch.isCurrent || opened.isOpening}
        busy={isSaving}
        onPress={importAll}
      />
    );
  }

  function step() {
    if (unconfirmed) {
      return (
        <>
          <CategoryMatches move={unconfirmed} onChange={batch.setCategory} />
          <Button label="These are right" onPress={() => setConfirmedKeys(keys)} />
        </>
      );
    }
    const file = asking ?? unnamed?.file;
    if (file) {
      const alike = batch.files.filter(({ content }) => content.layout === file.content.layout);
      return (
        <>
          {asking && (
            <FileQuestionCard
              file={asking}
              onReply={batch.reply}
              onLeaveOut={() => opened.remove([file.id])}
            />
          )}
          {unnamed && !asking && (
            <ProcessorQuestion key={unnamed.id} batch={batch} part={unnamed} />
          )}
          {file.content.columns.length > 0 && (
            <Button
              small
              variant="plain"
              label="Correct the columns"
              onPress={() => setCorrecting({ files: alike, parts: [] })}
            />
          )}
        </>
      );
    }
    return (
      <>
        {opened.refused.map((refused, at) => (
          <Refusal key={at} {...refused} />
        ))}
        <BatchSummary
          batch={batch}
          declined={declined}
          onDecline={setDeclined}
          onCorrect={setCorrecting}
        />
        <View className="flex-row flex-wrap justify-center gap-2">
          <Button
            small
            variant="plain"
            icon="add"
            label="Add more files"
            busy={opened.isOpening}
            onPress={opened.choose}
          />
          <Button small variant="plain" label="Start over" onPress={opened.startOver} />
        </View>
      </>
    );
  }

  const heading = unconfirmed
    ? {
        title: 'Match your categories',
        subtitle: `This is what your categories in ${unconfirmed.tool} become. Personal rows stay personal.`,
      }
    : { title: 'Check and import' };
  return (
    // A new step starts at the top of the page.
    <Screen
      key={heading.title}
      narrow
      back="/entries"
      eyebrow={
        opened.files.length > 1 ? countOf(opened.files.length, 'file') : opened.files[0]?.name
      }
      footer={footer()}
      {...heading}
    >
      {step()}
      {correcting && (
        <CorrectionSheet
          {...correcting}
          batch={batch}
          onLeaveOut={opened.remove}
          onClose={() => setCorrecting(undefined)}
        />
      )}
    </Screen>
  );
}
