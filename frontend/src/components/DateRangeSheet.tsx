import { View } from 'react-native';

import { DateField, FieldRow, useSchemaForm } from '@/components/form';
import { Button, Chip, Divider, Sheet } from '@/components/ui';
import { isSameRange, rangeFormSchema, type DatePreset } from '@bookkeeping/core/books';
import type { DayRange } from '@bookkeeping/core/model';

interface DateRangeSheetProps {
  range: DayRange;
  presets: DatePreset[];
  onChange: (range: DayRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({ range, presets, onChange, onClose }: DateRangeSheetProps) {
  const { control, handleSubmit } = useSchemaForm(rangeFormSchema, {
    from: range.from ?? '',
    to: range.to ?? '',
  });
  // Both ends are always named, so that an open end clears the one before.
  const choose = ({ from, to }: DayRange) => {
    onClose();
    onChange({ from, to });
  };

  return (
    <Sheet title="Dates" onClose={onClose}>
      <View className="flex-row flex-wrap gap-2">
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            active={isSameRange(preset.range, range)}
            onPress={() => choose(preset.range)}
          />
        ))}
      </View>
      <Divider />
      <FieldRow>
        <DateField control={control} name="from" label="From" inRow />
        <DateField control={control} name="to" label="To" inRow />
      </FieldRow>
      <Button label="Show these dates" onPress={handleSubmit(choose)} />
    </Sheet>
  );
}
