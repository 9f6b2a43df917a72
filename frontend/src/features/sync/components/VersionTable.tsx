import { View } from 'react-native';

import { SavedReceiptView } from '@/components/ReceiptView';
import { Badge, Button, Card, FigureLine, Text } from '@/components/ui';
import { useBooksStore } from '@/hooks/use-books';
import type { OpenConflict, Side } from '@bookkeeping/core/sync';

import { fieldsThatStay, fieldsToChoose } from '../compare-versions';
import { fileKeyOf, labelOf, showValue, whenAndWhere } from '../field-words';

const SIDES: { side: Side; title: string; button: string }[] = [
  { side: 'current', title: 'Current version', button: 'Keep current' },
  { side: 'lost', title: 'Other version', button: 'Keep other' },
];

function ContestedField({ field, open }: { field: string; open: OpenConflict }) {
  const store = useBooksStore();
  return (
    <View className="gap-1 border-t border-line bg-caution-tint px-card py-3">
      <View className="flex-row items-center gap-1">
        <Text variant="hint" color="label">
          {labelOf(field)}
        </Text>
        <Badge label="Differs" tone="caution" icon="swap-horizontal" />
      </View>
      <View className="flex-row gap-4">
        {SIDES.map(({ side, title }) => {
          const fileKey = fileKeyOf(field, open[side][field], store);
          return (
            <View key={side} role="group" aria-label={title} className="flex-1">
              {fileKey ? (
                <SavedReceiptView fileKey={fileKey} />
              ) : (
                <Text variant="strong">{showValue(field, open[side][field], store)}</Text>
              )}
            </View>
          );
        })}
      </View>
    </View>
  );
}

/** What two versions of a row contest, side by side, each above the button that keeps it. */
export function VersionTable({
  open,
  onKeep,
}: {
  open: OpenConflict;
  onKeep: (side: Side) => void;
}) {
  const store = useBooksStore();
  const staying = fieldsThatStay(open);
  return (
    <>
      <Card flush>
        <View className="flex-row gap-4 p-card">
          {SIDES.map(({ side, title }) => (
            <View key={side} className="flex-1 gap-0.5">
              <Text variant="eyebrow" color="ink" level={2}>
                {title}
              </Text>
              <Text variant="hint">{whenAndWhere(open[side], '\n')}</Text>
            </View>
          ))}
        </View>
        {fieldsToChoose(open).map((field) => (
          <ContestedField key={field} field={field} open={open} />
        ))}
        <View className="flex-row gap-4 border-t border-line p-card">
          {SIDES.map(({ side, button }) => (
            <View key={side} className="flex-1">
              <Button label={button} variant="tinted" onPress={() => onKeep(side)} />
            </View>
          ))}
        </View>
      </Card>
      {staying.length > 0 && (
        <Card>
          <Text variant="eyebrow" level={2}>
            The same either way
          </Text>
          {staying.map((field) => (
            <FigureLine
              key={field}
              label={labelOf(field)}
              value={showValue(field, open.current[field], store)}
            />
          ))}
        </Card>
      )}
    </>
  );
}
