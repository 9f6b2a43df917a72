import { router } from 'expo-router';
import { useMemo } from 'react';

import { ListRow, RowGroup } from '@/components/ui';
import { useViewedYear } from '@/hooks/use-viewed-year';
import { openSection } from '@/services/navigation';
import { filingOf } from '@bookkeeping/core/books';
import { worksheetOf } from '@bookkeeping/core/tax';
import { checklistOf, type ChecklistItem, type YearEndInput } from '@bookkeeping/core/year-end';

const OPEN: Record<ChecklistItem['key'], (year: number) => void> = {
  accounts: () => router.push('/accounts'),
  entries: () => router.push('/review'),
  received: (year) => router.push(`/finish/received?year=${year}`),
  to_send: (year) => router.push(`/finish/to-send?year=${year}`),
  vehicle: () => openSection('/trips'),
  home_office: () => router.push('/taxes/refine?step=home&open=home_office'),
  payments: () => openSection('/taxes'),
};

export function Checklist({ input }: { input: YearEndInput }) {
  const items = useMemo(() => checklistOf(input, worksheetOf(input)), [input]);
  const [, setYear] = useViewedYear();
  const isFiled = filingOf(input.books, input.year);
  // Forms still come and go after the return is in.
  const shown = isFiled
    ? items.filter(({ key }) => key === 'received' || key === 'to_send')
    : items;
  const done = items.filter(({ isDone }) => isDone).length;
  return (
    <RowGroup label={isFiled ? '1099s' : `${done} of ${items.length} done`}>
      {shown.map(({ key, title, detail, isDone }) => (
        <ListRow
          key={key}
          aria-label={`${title}: ${isDone ? 'done' : 'to do'}. ${detail}`}
          icon={isDone ? 'checkmark' : 'ellipse-outline'}
          tone={isDone ? 'positive' : 'caution'}
          title={title}
          subtitle={detail}
          onPress={() => {
            setYear(input.year);
            OPEN[key](input.year);
          }}
        />
      ))}
    </RowGroup>
  );
}
