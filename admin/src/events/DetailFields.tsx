import type { EventDetails, EventForm } from '@intro-network/contracts/eventDetails';
import { union } from 'es-toolkit';
import { type UseFormReturn, useFormState } from 'react-hook-form';

import { Field } from '../kit/Field';

const ZONES = Intl.supportedValuesOf('timeZone');

export function DetailFields({ form }: { form: UseFormReturn<EventForm, unknown, EventDetails> }) {
  const { errors, defaultValues } = useFormState({ control: form.control });
  const zones = union(ZONES, [defaultValues?.timeZone ?? 'UTC', 'UTC']).sort();

  const input = (name: keyof EventForm, label: string, type = 'text', hint?: string) => (
    <Field label={label} hint={hint} error={errors[name]}>
      {control => <input {...control} {...form.register(name)} type={type} />}
    </Field>
  );

  return (
    <div className="card stack">
      {input('title', 'Title')}
      {input('venue', 'Venue')}
      <div className="columns">
        {input('startsAt', 'Starts', 'datetime-local', 'As clocks at the venue read.')}
        {input('endsAt', 'Ends', 'datetime-local')}
        <Field label="Time zone" error={errors.timeZone}>
          {control => (
            <select {...control} {...form.register('timeZone')}>
              {zones.map(zone => (
                <option key={zone} value={zone}>
                  {zone.replaceAll('_', ' ')}
                </option>
              ))}
            </select>
          )}
        </Field>
      </div>
      {input('url', 'Link (optional)', 'url')}
      <Field label="Description (optional)" error={errors.description}>
        {control => <textarea {...control} {...form.register('description')} rows={5} />}
      </Field>
    </div>
  );
}
