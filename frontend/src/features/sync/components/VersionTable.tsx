import clsx from 'clsx';
import { View } from 'react-native';

import { Badge, Button, Card, Text } from '@/components/ui';
import { formatLocalDay } from '@/services/clock';

import type { ComparedField } from '../compare-versions';

export type Side = 'current' | 'lost';

const SIDES: { side: Side; title: string; button: string }[] = [
  { side: 'current', title: 'Current version', button: 'Keep current' },
  { side: 'lost', title: 'Other version', button: 'Keep other' },
];

function formatInstant(instant: string) {
  const time = new Date(instant).toLocaleTimeString('en-US', {
    hour: 'numeric',
    minute: '2-digit',
  });
  return `${formatLocalDay(instant)}, ${time}`;
}

function FieldLine({ field }: { field: ComparedField }) {
  const { label, differs } = field;
  return (
    <View className={clsx('gap-1 border-t border-line px-card py-3', differs && 'bg-caution-tint')}>
      <View className="flex-row items-center gap-1">
        <Text variant="hint" color={differs ? 'label' : 'muted'}>
          {label}
        </Text>
        {differs && <Badge label="Differs" tone="caution" icon="swap-horizontal" />}
      </View>
      <View className="flex-row gap-4">
        {SIDES.map(({ side }) => (
          <Text key={side} variant={differs ? 'strong' : 'body'} className="flex-1">
            {field[side]}
          </Text>
        ))}
      </View>
    </View>
  );
}

interface VersionTableProps {
  fields: ComparedField[];
  savedAt: Record<Side, string>;
  onKeep: (side: Side) => void;
}

/** Two versions of a row side by side, each above the button that keeps it. */
export function VersionTable({ fields, savedAt, onKeep }: VersionTableProps) {
  return (
    <Card flush>
      <View className="flex-row gap-4 p-card">
        {SIDES.map(({ side, title }) => (
          <View key={side} className="flex-1 gap-0.5">
            <Text variant="eyebrow" color="ink" level={2}>
              {title}
            </Text>
            <Text variant="hint">{formatInstant(savedAt[side])}</Text>
          </View>
        ))}
      </View>
      {fields.map((field) => (
        <FieldLine key={field.label} field={field} />
      ))}
      <View className="flex-row gap-4 border-t border-line p-card">
        {SIDES.map(({ side, button }) => (
          <View key={side} className="flex-1">
            <Button label={button} variant="tinted" onPress={() => onKeep(side)} />
          </View>
        ))}
      </View>
    </Card>
  );
}
