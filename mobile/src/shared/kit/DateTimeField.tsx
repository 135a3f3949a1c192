import { DateTimeInput } from '@core/device/DateTimeInput';
import { useLook } from '@theme/look';

import { COMMON } from '../wording';
import { Button } from './Button';
import { FieldFrame } from './Field';
import { Row } from './Layout';

interface Props {
  label: string;
  hint?: string;
  error?: string;
  /** A time on the wall, `2030-07-01T18:00`, in no zone. Parts not chosen yet are empty. */
  value: string;
  onChange: (value: string) => void;
  /** Asks for `18:00` alone. */
  timeOnly?: boolean;
}

/** The platform's own date and time pickers. */
export function DateTimeField({ value, onChange, timeOnly, ...frame }: Props) {
  const theme = useLook();
  const [date = '', time = ''] = timeOnly ? ['', value] : value.split('T');
  const shared = {
    theme,
    opener: (label: string, name: string, open: () => void) => (
      <Button kind="secondary" label={label} name={name} onPress={open} />
    ),
  };

  return (
    <FieldFrame {...frame}>
      <Row>
        {!timeOnly && (
          <DateTimeInput
            {...shared}
            part="date"
            prompt={COMMON.date}
            label={`${frame.label}: ${COMMON.date}`}
            value={date}
            onChange={picked => onChange(`${picked}T${time}`)}
          />
        )}
        <DateTimeInput
          {...shared}
          part="time"
          prompt={COMMON.time}
          label={`${frame.label}: ${COMMON.time}`}
          value={time}
          onChange={picked => onChange(timeOnly ? picked : `${date}T${picked}`)}
        />
      </Row>
    </FieldFrame>
  );
}
