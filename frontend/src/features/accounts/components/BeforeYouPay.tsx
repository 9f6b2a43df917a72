import { router } from 'expo-router';
import { useMemo } from 'react';
import { View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { useLedger } from '@/hooks/use-ledger';
import { usePaged } from '@/hooks/use-paged';
import { useToday } from '@/hooks/use-today';
import { useViewedYear } from '@/hooks/use-viewed-year';
import { useRoomForText } from '@/theme/use-theme';
import { beforeYouPay, describeLooseEnd, type LooseEnd } from '@bookkeeping/core/books';

const FIXES = {
  unfiled: ['Review', '/review'],
  questions: ['Answer', '/review'],
  missing_months: ['Fill in', '/accounts'],
  broken_balance: ['Check', '/accounts'],
} as const;
const MOST_SHOWN = 4;

/** The order of `FIXES`, so that many accounts push nothing else out of sight. */
const rankOf = ({ kind }: LooseEnd) => Object.keys(FIXES).indexOf(kind);

/** What may make a year's tax figure wrong. It is nothing once the books are whole. */
export function BeforeYouPay({ year }: { year: number }) {
  const { ledger } = useLedger();
  const today = useToday();
  const [, setYear] = useViewedYear();
  const room = useRoomForText(150);
  const ends = useMemo(
    () => beforeYouPay(ledger, year, today).sort((a, b) => rankOf(a) - rankOf(b)),
    [ledger, year, today],
  );
  const [shown, more] = usePaged(ends, 'to check', MOST_SHOWN);
  if (ends.length === 0) return null;

  return (
    <View
      role="group"
      aria-label="Before you pay"
      className="gap-3 rounded-row border border-line bg-page px-4 py-3"
    >
      <Text variant="eyebrow" color="caution-ink" level={3}>
        Before you pay
      </Text>
      {shown.map((end) => {
        const { title, detail } = describeLooseEnd(end);
        const [label, path] = FIXES[end.kind];
        return (
          <View
            key={title + detail}
            className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-2"
          >
            <View className="flex-1 gap-0.5" style={room}>
              <Text variant="label" color="ink">
                {title}
              </Text>
              <Text variant="hint">{detail}</Text>
            </View>
            <Button
              small
              variant="tinted"
              label={label}
              className="min-w-[80px]"
              onPress={() => {
                setYear(year);
                router.push(path);
              }}
            />
          </View>
        );
      })}
      {more}
    </View>
  );
}
