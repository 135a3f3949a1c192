import { zodResolver } from '@hookform/resolvers/zod';
import {
  type CuratedEvent,
  type EventChanges,
  eventCurationApi,
  rejection,
} from '@intro-network/contracts/eventCuration';
import { hasEnded } from '@intro-network/contracts/eventTimes';
import { useForm } from 'react-hook-form';
import { Link } from 'wouter';

import { call } from '../core/api';
import { AskFirst } from '../kit/AskFirst';
import { Field } from '../kit/Field';
import { WriteButton } from '../kit/WriteButton';

export const changeEvent = ({ id }: CuratedEvent, body: EventChanges) =>
  call(eventCurationApi.change, { params: { id }, body });

function Reject({ event }: { event: CuratedEvent }) {
  const form = useForm({ resolver: zodResolver(rejection) });
  return (
    <AskFirst
      label="Reject"
      question={`Reject “${event.title}”?`}
      validate={() => form.trigger(undefined, { shouldFocus: true })}
      write={() => changeEvent(event, { status: 'rejected', ...form.getValues() })}
      done={`Rejected “${event.title}”.`}>
      <Field
        label="Reason"
        hint="The member who submitted it sees this."
        error={form.formState.errors.rejectionReason}>
        {control => <textarea {...control} {...form.register('rejectionReason')} rows={3} />}
      </Field>
    </AskFirst>
  );
}

export function EventActions({ event }: { event: CuratedEvent }) {
  const { id, title, status } = event;
  return (
    <div className="row">
      {status !== 'curated' && (
        <WriteButton
          primary={status === 'pending'}
          label={status === 'cancelled' ? 'Put back on' : 'Approve'}
          write={() => changeEvent(event, { status: 'curated' })}
          done={`Published “${title}”.`}
        />
      )}
      <Link href={`/events/${id}`} className="button">
        Edit
      </Link>
      {status === 'pending' && <Reject event={event} />}
      {status === 'curated' && !hasEnded(event, new Date()) && (
        <AskFirst
          label="Cancel event"
          question={`Cancel “${title}”?`}
          write={() => changeEvent(event, { status: 'cancelled' })}
          done={`Cancelled “${title}”.`}>
          <p>It leaves What’s On, those going see that it is cancelled, and passes stop working.</p>
        </AskFirst>
      )}
    </div>
  );
}
