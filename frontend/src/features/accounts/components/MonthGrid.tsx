import clsx from 'clsx';
import { View } from 'react-native';

import { Icon, Text, Touchable, type IconName, type TextColor } from '@/components/ui';
import { MONTH_STATE_LABELS, type MonthState } from '@bookkeeping/core/books';
import { monthName, shortMonthName } from '@bookkeeping/core/model';

const LOOKS: Record<MonthState, [icon: IconName, color: TextColor, tint: string]> = {
  covered: ['checkmark', 'positive', 'bg-positive-tint'],
  partial: ['contrast', 'caution-ink', 'bg-caution-tint'],
  missing: ['add', 'caution-ink', 'bg-caution-tint'],
  empty: ['remove', 'muted', 'bg-sunken'],
  unneeded: ['ellipse-outline', 'muted', 'bg-page'],
};

interface MonthGridProps {
  /** January first. */
  months: MonthState[];
  onOpen: (month: number) => void;
}

export function MonthGrid({ months, onOpen }: MonthGridProps) {
  return (
    <View className="-m-0.5 flex-row flex-wrap">
      {months.map((state, index) => {
        const [icon, color, tint] = LOOKS[state];
        const month = index + 1;
        return (
          <View key={month} className="w-[16.66%] p-0.5 lg:w-[8.33%]">
            <Touchable
              aria-label={`${monthName(month)}: ${MONTH_STATE_LABELS[state]}`}
              disabled={state === 'unneeded'}
              className={clsx('min-h-12 items-center justify-center gap-0.5 rounded-tile', tint)}
              onPress={() => onOpen(month)}
            >
              <Text variant="caption" color={color} numberOfLines={1} adjustsFontSizeToFit>
                {shortMonthName(month)}
              </Text>
              <Icon name={icon} size={14} color={color} />
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}
