import { router } from 'expo-router';
import { useMemo } from 'react';

import { Badge, ListRow, RowGroup, Text } from '@/components/ui';
import { usePaged } from '@/hooks/use-paged';
import { differencesIn } from '@bookkeeping/core/books';
import { differenceDescriber, type YearEndInput } from '@bookkeeping/core/year-end';

export function Differences({ input: { books, year } }: { input: YearEndInput }) {
  const differences = useMemo(() => differencesIn(books, year), [books, year]);
  const [shown, more] = usePaged(differences, 'differences');
  if (differences.length === 0) return null;
  const describe = differenceDescriber(books);

  return (
    <>
      <RowGroup label="Different from what you filed">
        {shown.map((difference) => {
          const { table, id, now } = difference;
          const { title, change, detail } = describe(difference);
          const section = now && (table === 'ledger' ? 'entries' : table === 'trips' && table);
          return (
            <ListRow
              key={table + id}
              title={title}
              subtitle={detail}
              footer={<Badge label={change} tone="caution" />}
              onPress={section ? () => router.push(`/${section}/${id}`) : undefined}
            />
          );
        })}
        {more}
      </RowGroup>
      <Text variant="hint" className="px-1">
        {`These are kept, and count in ${year}’s figures once you reopen it.`}
      </Text>
    </>
  );
}
