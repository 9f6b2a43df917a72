import { View } from 'react-native';

import { Button, Card, ListRow } from '@/components/ui';
import { useRows } from '@/hooks/use-books';
import { CATEGORY_IDS } from '@bookkeeping/core/books';
import type { Filing } from '@bookkeeping/core/books/review';
import type { ReviewGroup } from '@bookkeeping/core/books/suggestions';

import { amountProps, describeFiling, describeRows } from '../words';

const PERSONAL = { income: CATEGORY_IDS.personalIncome, expense: CATEGORY_IDS.personalExpense };

interface GroupCardProps {
  group: ReviewGroup;
  onFile: (filing: Filing) => unknown;
  onChoose: () => void;
  onOpen: () => void;
}

/** A vendor's waiting rows, with the ways to settle them in one tap. */
export function GroupCard({ group, onFile, onChoose, onOpen }: GroupCardProps) {
  const { type, name, suggestion } = group;
  const personal = useRows('categories').find(({ id }) => id === PERSONAL[type]);

  return (
    <Card flush>
      <View className="md:flex-row md:items-center">
        <View className="md:flex-1">
          <ListRow
            title={name}
            subtitle={describeRows(group)}
            {...amountProps(type, group.total_cents)}
            onPress={onOpen}
          />
        </View>
        <View className="flex-row flex-wrap gap-2 px-4 pb-3 md:w-1/2 md:justify-end md:pt-3">
          {suggestion && (
            <Button
              small
              variant="tinted"
              icon="checkmark"
              className="max-w-full"
              label={describeFiling(suggestion)}
              aria-label={`File ${name} as ${describeFiling(suggestion)}`}
              onPress={() => onFile(suggestion)}
            />
          )}
          {personal && suggestion?.category.business !== false && (
            <Button
              small
              variant="secondary"
              label={personal.name}
              aria-label={`File ${name} as ${personal.name}`}
              onPress={() => onFile({ category: personal, business_pct: 100 })}
            />
          )}
          <Button
            small
            variant={suggestion ? 'secondary' : 'tinted'}
            label={suggestion ? 'Other' : 'Choose a category'}
            aria-label={`Choose a category for ${name}`}
            onPress={onChoose}
          />
        </View>
      </View>
    </Card>
  );
}
