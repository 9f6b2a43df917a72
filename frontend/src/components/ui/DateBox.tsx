import DateTimePicker, { type DateTimePickerEvent } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';

import { localDayOf } from '@/services/clock';
import { dateOf, formatDay, monthOf, yearOf, type Day } from '@bookkeeping/core/model';

import { Button } from './Button';
import { ChoiceBox } from './ChoiceBox';
import { Sheet } from './Sheet';
import type { BoxState } from './TextBox';

export interface DateBoxProps extends BoxState {
  label: string;
  /** An empty string while no day is chosen. */
  value: Day;
  onChange: (day: Day) => void;
}

// Noon keeps the picker on the same day when the clocks change.
const localNoonOf = (day: Day) => new Date(yearOf(day), monthOf(day) - 1, dateOf(day), 12);

export function DateBox({ label, value, onChange, ...state }: DateBoxProps) {
  const [shown, setShown] = useState<Date>();
  const close = () => setShown(undefined);

  const choose = (date: Date) => {
    close();
    onChange(localDayOf(date));
  };
  const onAndroidAnswer = (event: DateTimePickerEvent, date?: Date) =>
    event.type === 'set' && date ? choose(date) : close();

  return (
    <>
      <ChoiceBox
        label={label}
        chosen={value ? formatDay(value) : undefined}
        icon="calendar-outline"
        onPress={() => setShown(value ? localNoonOf(value) : new Date())}
        {...state}
      />
      {/* Android's picker is a dialog of its own; iOS's is a view. */}
      {shown && Platform.OS === 'android' && (
        <DateTimePicker testID="date-picker" value={shown} onChange={onAndroidAnswer} />
      )}
      {shown && Platform.OS === 'ios' && (
        <Sheet title={label} onClose={close}>
          <DateTimePicker
            testID="date-picker"
            display="inline"
            value={shown}
            onChange={(_event, date) => setShown(date)}
          />
          <Button label="Done" onPress={() => choose(shown)} />
        </Sheet>
      )}
    </>
  );
}
