import { useState } from 'react';

import { ListRow, RowGroup, Text } from '@/components/ui';
import { CategoryPicker, KIND_LABELS } from '@/features/categories';
import { useRows } from '@/hooks/use-books';
import { isUncategorized } from '@bookkeeping/core/books';
import type { Move } from '@bookkeeping/core/books/batch';
import { byId, formatMoney, groupBy } from '@bookkeeping/core/model';

interface CategoryMatchesProps {
  move: Move;
  onChange: (key: string, categoryId: string) => void;
}

/** Which of our categories each of another tool's becomes. */
export function CategoryMatches({ move, onChange }: CategoryMatchesProps) {
  const categories = byId(useRows('categories'));
  const [changing, setChanging] = useState<Move['categories'][number]>();

  return (
    <>
      {[...groupBy(move.categories, ({ type }) => type)].map(([type, matches]) => (
        <RowGroup key={type} label={KIND_LABELS[type]}>
          {matches.map((match) => {
            const hasMatch = !isUncategorized(match.category_id);
            return (
              <ListRow
                key={match.key}
                title={match.name || 'No category'}
                amount={formatMoney(match.cents)}
                footer={
                  <Text
                    variant="label"
                    color={hasMatch ? 'brand-ink' : 'caution-ink'}
                    className="shrink"
                  >
                    {hasMatch
                      ? `→ ${categories.get(match.category_id)?.name}`
                      : 'Choose one, or leave these for review'}
                  </Text>
                }
                onPress={() => setChanging(match)}
              />
            );
          })}
        </RowGroup>
      ))}
      {changing && (
        <CategoryPicker
          kind={changing.type}
          title={changing.name || undefined}
          value={changing.category_id}
          onPick={({ id }) => onChange(changing.key, id)}
          onClose={() => setChanging(undefined)}
        />
      )}
    </>
  );
}
