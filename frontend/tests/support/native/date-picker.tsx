import { createElement, useState } from 'react';
import { Platform } from 'react-native';

export default function DateTimePicker(props) {
  const [first] = useState(props);
  if (Number.isNaN(props.value.getTime())) throw new Error('The picker needs a date');
  // datetimepicker.android.js opens its dialog again whenever the handler changes.
  if (Platform.OS === 'android' && props.onChange !== first.onChange) {
    throw new Error('The dialog would jump back to the day that it opened on');
  }
  return createElement('DateTimePicker', props);
}
