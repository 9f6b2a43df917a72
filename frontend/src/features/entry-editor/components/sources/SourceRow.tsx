import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { Button, FigureLine, Text } from '@/components/ui';
import type { ShownRecord } from '@bookkeeping/core/books';
import { formatDay, formatMovement } from '@bookkeeping/core/model';

interface SourceRowProps {
  record: ShownRecord;
  /** How it belongs to the row. */
  tie?: string;
  action?: ComponentProps<typeof Button>;
}

export function SourceRow({
  record: { source, name, text, date, cents },
  tie,
  action,
}: SourceRowProps) {
  return (
    <View className="gap-1.5 px-4 py-3">
      <FigureLine
        total
        label={source}
        value={formatMovement(cents)}
        hint={[formatDay(date), tie].filter(Boolean).join(' · ')}
      />
      {text || name ? <Text selectable>{text || name}</Text> : null}
      {action && (
        <Button small variant="plain" className="-my-1.5 -ml-3.5 self-start" {...action} />
      )}
    </View>
  );
}
