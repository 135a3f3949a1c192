import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { Platform } from 'react-native';

import type { DateTimeInputProps } from './dateTimeInputProps';

const STORED = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const SHOWN = { date: 'EEE d MMM yyyy', time: 'HH:mm' };

/**
 * Android's picker is a dialog, opened by a call: as a component it would go back to `value` at every
 * render. The one on iOS stays until its button is pressed again.
 */
export function DateTimeInput({
  part,
  label,
  prompt,
  value,
  onChange,
  opener,
}: DateTimeInputProps) {
  const [open, setOpen] = useState(false);
  const chosen = value ? parse(value, STORED[part], new Date()) : new Date();
  const shown = value ? format(chosen, SHOWN[part]) : prompt;
  const choose = (picked: Date) => onChange(format(picked, STORED[part]));

  const picker = {
    mode: part,
    value: chosen,
    onValueChange: (_: unknown, picked: Date) => choose(picked),
  };

  function toggle() {
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    if (!value) choose(chosen);
    setOpen(!open);
  }

  return (
    <>
      {opener(shown, `${label}, ${shown}`, toggle)}
      {open && <DateTimePicker {...picker} display="spinner" />}
    </>
  );
}
