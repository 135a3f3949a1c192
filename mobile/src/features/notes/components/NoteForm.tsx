import { TEXT_LIMITS } from '@intro-network/contracts/limits';
import { NOTE_LABELS, type NotePart } from '@intro-network/contracts/notes';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { FormProblem, FormText } from '@shared/forms/FormParts';
import { Button } from '@shared/kit/Button';
import { Chip } from '@shared/kit/Choices';
import { Row, Stack } from '@shared/kit/Layout';
import { Notice } from '@shared/kit/Notice';

import { type Editing, useNoteEditor } from '../hooks/useNoteEditor';
import { useRecentEvents } from '../hooks/useRecentEvents';
import { WORDS } from '../wording';
import { PersonField } from './PersonField';

export function NoteForm({ removable, ...editing }: Editing & { removable?: boolean }) {
  const { form, save, restored, discardDraft, askToRemove } = useNoteEditor(editing);
  const { control, trigger, getFieldState } = form;
  const [subject, metAt, followUps] = useWatch({
    control,
    name: ['subject', 'metAt', 'followUps'],
  });
  // An empty note's error stands under “Discussed”, but text in any field answers it.
  useEffect(() => {
    if (getFieldState('discussed').invalid) void trigger('discussed');
  }, [metAt, followUps, getFieldState, trigger]);
  const events = useRecentEvents();
  const field = (name: NotePart) => ({
    form,
    name,
    label: NOTE_LABELS[name],
    limit: TEXT_LIMITS[name],
  });

  return (
    <Stack gap="lg">
      {restored && (
        <Notice message={WORDS.draft}>
          <Button kind="secondary" compact label={WORDS.discardDraft} onPress={discardDraft} />
        </Notice>
      )}
      <PersonField person={subject} onChange={person => form.setValue('subject', person)} />
      <Stack gap="xs">
        <FormText {...field('metAt')} hint={events.length > 0 ? WORDS.metAtHint : undefined} />
        {events.length > 0 && (
          <Row role="group" aria-label={WORDS.myEvents}>
            {events.map(title => (
              <Chip
                key={title}
                label={title}
                chosen={title === metAt}
                onPress={() => form.setValue('metAt', title === metAt ? '' : title)}
              />
            ))}
          </Row>
        )}
      </Stack>
      <FormText {...field('discussed')} shape="paragraph" lines={4} />
      <FormText {...field('followUps')} shape="paragraph" lines={2} hint={WORDS.followUpsHint} />
      <FormProblem form={form} />
      <Button label={WORDS.save} onPress={save} />
      {removable && <Button kind="danger" label={WORDS.remove} onPress={askToRemove} />}
    </Stack>
  );
}
