import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { Platform } from 'react-native';

import type { DateTimeInputProps } from './dateTimeInputProps';

const STORED = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const SHOWN = { date: 'EEE d MMM yyyy', time: 'HH:mm' };

/** Android's picker is a dialog, which closes itself. The one on iOS stays until its button is pressed again. */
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

  function toggle() {
    if (!value && Platform.OS === 'ios') choose(chosen);
    setOpen(!open);
  }

  return (
    <>
      {opener(shown, `${label}, ${shown}`, toggle)}
      {open && (
        <DateTimePicker
          mode={part}
          value={chosen}
          display={Platform.OS === 'ios' ? 'spinner' : 'default'}
          onDismiss={() => setOpen(false)}
          onValueChange={(_, picked) => {
            setOpen(Platform.OS === 'ios');
            choose(picked);
          }}
        />
      )}
    </>
  );
}
