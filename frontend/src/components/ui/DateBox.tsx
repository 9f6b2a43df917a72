import DateTimePicker, { type DateTimePickerEvent } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { localDayOf, localTimeOn } from '@/services/clock';
import { formatDay, type Day } from '@bookkeeping/core/model';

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
const NOON = 12;

export function DateBox({ label, value, onChange, ...state }: DateBoxProps) {
  const [shown, setShown] = useState<Date>();
  const close = () => setShown(undefined);

  const choose = (date: Date) => {
    close();
    onChange(localDayOf(date));
  };
  // With each new handler, Android's dialog goes back to the day that it opened on.
  const onAndroidAnswer = useLatestCallback((event: DateTimePickerEvent, date?: Date) =>
    event.type === 'set' && date ? choose(date) : close(),
  );

  return (
    <>
      <ChoiceBox
        label={label}
        chosen={value ? formatDay(value) : undefined}
        icon="calendar-outline"
        onPress={() => setShown(value ? localTimeOn(value, NOON) : new Date())}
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
