import { router } from 'expo-router';
import { useMemo, useState } from 'react';

import { Field } from '@/components/form';
import { Button, Card, FigureLine, ListRow, Notice, RowGroup, Segmented } from '@/components/ui';
import { FilePreview, SkippedRows, type OpenedFile } from '@/features/imports';
import { useBooks, useProfile } from '@/hooks/use-books';
import { usePaged } from '@/hooks/use-paged';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import { useViewedYear } from '@/hooks/use-viewed-year';
import { useTaxTables } from '@/providers/use-tax-tables';
import type { LogAnswers, LogFile } from '@bookkeeping/core/files/trips';
import { milesOf, planTripImport, routeOf } from '@bookkeeping/core/mileage';
import {
  countOf,
  formatCount,
  formatDay,
  formatMoney,
  groupBy,
  sumOf,
  yearOf,
} from '@bookkeeping/core/model';

/** A whole screen: what a mileage log asks, the trips that it gives, and the button that adds them. */
export function LogPreview({ file }: { file: OpenedFile<LogFile> }) {
  const { trips } = useBooks('trips');
  const { time_zone } = useProfile();
  const today = useToday();
  const tables = useTaxTables();
  const [, setYear] = useViewedYear();
  const save = useSave();
  const [answers, setAnswers] = useState<LogAnswers>({});
  const [saving, setSaving] = useState(false);

  const reading = useMemo(
    () => file.content.read(answers, time_zone, today),
    [file.content, answers, time_zone, today],
  );
  const plan = useMemo(
    () => planTripImport(trips, reading.drives, tables),
    [trips, reading, tables],
  );
  const years = [...groupBy(plan.trips, ({ date }) => yearOf(date))].sort(([a], [b]) => b - a);
  const [shown, more] = usePaged(plan.trips, 'trips');
  const isUnanswered = reading.questions.some(({ about }) => answers[about] === undefined);
  const count = countOf(plan.trips.length, 'trip');

  async function importAll() {
    setSaving(true);
    if (!(await save({ trips: plan.trips }, `Imported ${count}`))) return setSaving(false);
    if (years[0]) setYear(years[0][0]);
    router.dismissTo('/trips');
  }

  return (
    <FilePreview
      file={file}
      footer={
        <Button
          label={isUnanswered ? 'Answer the questions first' : `Import ${count}`}
          disabled={isUnanswered || plan.trips.length === 0}
          busy={saving}
          onPress={importAll}
        />
      }
    >
      {reading.questions.map(({ about, text, example, options }) => (
        <Card key={about}>
          <Field label={text} hint={example}>
            <Segmented
              label={text}
              options={options}
              value={answers[about]}
              onChange={(value) => setAnswers({ ...answers, [about]: value })}
            />
          </Field>
        </Card>
      ))}
      {years.length > 0 && (
        <Card>
          {years.map(([year, ofYear]) => (
            <FigureLine
              key={year}
              label={`${countOf(milesOf(ofYear), 'business mile')} in ${year}`}
              value={formatMoney(sumOf(ofYear, (trip) => trip.deduction_cents))}
            />
          ))}
        </Card>
      )}
      {plan.alreadyHere > 0 && (
        <Notice
          message={`Skipping ${countOf(plan.alreadyHere, 'trip')} that you already have, or have deleted.`}
        />
      )}
      {plan.personal > 0 && (
        <Notice
          tone="neutral"
          message={`Leaving out ${countOf(plan.personal, 'personal drive')}.`}
        />
      )}
      <SkippedRows skipped={reading.skipped} />
      {shown.length > 0 && (
        <RowGroup label={count}>
          {shown.map((trip) => (
            <ListRow
              key={trip.id}
              title={trip.purpose || 'Trip'}
              subtitle={[formatDay(trip.date), routeOf(trip)].filter(Boolean).join(' · ')}
              amount={`${formatCount(trip.miles)} mi`}
            />
          ))}
          {more}
        </RowGroup>
      )}
    </FilePreview>
  );
}
