import { zodResolver } from '@hookform/resolvers/zod';
import type { EventChanges, NewEvent } from '@intro-network/contracts/eventCuration';
import {
  type EventDetails,
  type EventForm,
  eventForm,
} from '@intro-network/contracts/eventDetails';
import { pickBy } from 'es-toolkit';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Link, Redirect } from 'wouter';

import { useWrite } from '../core/queries';
import { useUnsavedWarning } from '../core/unsaved';
import { Failure } from '../kit/Failure';
import { DetailFields } from './DetailFields';
import { type Door, DoorFields } from './DoorFields';

const TIME_FIELDS = ['startsAt', 'endsAt', 'timeZone'] as const;

interface Props {
  details: EventForm;
  door: Door;
  action: string;
  /** `changes` holds only what was edited here, so it cannot undo another curator's edit. */
  save: (whole: NewEvent, changes: EventChanges) => Promise<unknown>;
  done: string;
  returnTo: string;
}

export function EventEditor({ details, door, action, save, done, returnTo }: Props) {
  const form = useForm({ resolver: zodResolver(eventForm), defaultValues: details });
  const { dirtyFields, isDirty } = form.formState;
  const [editedDoor, setEditedDoor] = useState<Door>();

  const saving = useWrite((parsed: EventDetails) => {
    const hosting = editedDoor && {
      isHostEvent: editedDoor.isHostEvent,
      hostIds: editedDoor.hosts.map(({ id }) => id),
    };
    const edited = (field: keyof EventForm) =>
      dirtyFields[field] || (dirtyFields.timeZone && TIME_FIELDS.some(time => time === field));
    const changes = pickBy(parsed, (_, field) => Boolean(edited(field)));
    return save({ ...parsed, ...hosting }, { ...changes, ...hosting });
  }, done);
  const submit = form.handleSubmit(parsed => saving.mutate(parsed));
  useUnsavedWarning((isDirty || Boolean(editedDoor)) && !saving.isPending && !saving.isSuccess);

  if (saving.isSuccess) return <Redirect to={returnTo} replace />;
  return (
    <form className="stack" noValidate onSubmit={event => void submit(event)}>
      <DetailFields form={form} />
      <DoorFields door={editedDoor ?? door} onChange={setEditedDoor} />
      <Failure error={saving.error} />
      <div className="row">
        <button className="primary" disabled={saving.isPending}>
          {action}
        </button>
        <Link href={returnTo} className="button">
          Back to events
        </Link>
      </div>
    </form>
  );
}
