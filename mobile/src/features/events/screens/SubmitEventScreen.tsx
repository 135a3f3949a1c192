import { blankEventForm, eventForm } from '@intro-network/contracts/eventDetails';
import { TEXT_LIMITS } from '@intro-network/contracts/limits';
import { deviceZone } from '@intro-network/contracts/timeZones';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';

import { useLeave } from '@core/useLeave';
import { FormProblem, FormText } from '@shared/forms/FormParts';
import { useKeptForm } from '@shared/forms/useKeptForm';
import { Button } from '@shared/kit/Button';
import { DateTimeField } from '@shared/kit/DateTimeField';
import { Stack } from '@shared/kit/Layout';
import { Notice } from '@shared/kit/Notice';
import { Screen } from '@shared/kit/Screen';
import { usePremiumGate } from '@shared/premium/usePremiumGate';

import { submitEvent } from '../services/submissions';
import { SUBMIT } from '../wording';

const VERBATIM = { shape: 'line', autoCapitalize: 'none', autoCorrect: false } as const;

const dayOf = (wallClock: string) => wallClock.split('T')[0] ?? '';

export function SubmitEventScreen() {
  const navigation = useNavigation();
  const leave = useLeave(() => navigation.dispatch(StackActions.popTo('Submissions')));
  const gate = usePremiumGate();
  const form = useKeptForm({
    schema: eventForm,
    initial: blankEventForm(deviceZone()),
    draftKey: 'event',
  });
  const start = useController({ control: form.control, name: 'startsAt' });
  const end = useController({ control: form.control, name: 'endsAt' });

  /** The end follows the start's day, until it is given a day of its own. */
  function changeStart(startsAt: string) {
    const endDay = dayOf(end.field.value);
    if (!endDay || endDay === dayOf(start.field.value)) {
      end.field.onChange(`${dayOf(startsAt)}T${end.field.value.split('T')[1] ?? ''}`);
    }
    start.field.onChange(startsAt);
  }

  const send = form.submit(async details => {
    await submitEvent(details);
    leave();
  });

  return (
    <Screen title={SUBMIT.title} lead={SUBMIT.lead}>
      <Stack gap="lg">
        <FormText form={form} name="title" label={SUBMIT.eventTitle} />
        <DateTimeField
          label={SUBMIT.starts}
          hint={SUBMIT.startsHint}
          value={start.field.value}
          error={start.fieldState.error?.message}
          onChange={changeStart}
        />
        <DateTimeField
          label={SUBMIT.ends}
          value={end.field.value}
          error={end.fieldState.error?.message}
          onChange={end.field.onChange}
        />
        <FormText
          form={form}
          name="timeZone"
          label={SUBMIT.timeZone}
          hint={SUBMIT.timeZoneHint}
          {...VERBATIM}
        />
        <FormText form={form} name="venue" label={SUBMIT.venue} />
        <FormText form={form} name="url" label={SUBMIT.link} inputMode="url" {...VERBATIM} />
        <FormText
          form={form}
          name="description"
          label={SUBMIT.description}
          shape="paragraph"
          limit={TEXT_LIMITS.eventDescription}
        />
      </Stack>
      {(start.fieldState.invalid || end.fieldState.invalid) && (
        <Notice tone="error" message={SUBMIT.checkTimes} />
      )}
      <FormProblem form={form} />
      <Button label={SUBMIT.send} onPress={() => gate(send)} />
    </Screen>
  );
}
