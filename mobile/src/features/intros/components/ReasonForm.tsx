import { introWords } from '@intro-network/contracts/intros';
import { TEXT_LIMITS } from '@intro-network/contracts/limits';
import type { MemberFace } from '@intro-network/contracts/members';
import { useWatch } from 'react-hook-form';

import type { Outcome } from '@core/queue/sender';
import { FormProblem, FormText } from '@shared/forms/FormParts';
import { useKeptForm } from '@shared/forms/useKeptForm';
import { Button } from '@shared/kit/Button';
import { Stack } from '@shared/kit/Layout';

import { useLeaveWhenSent } from '../hooks/useLeaveWhenSent';
import { CARD, MAKE } from '../wording';

interface Props {
  pair: [MemberFace, MemberFace];
  initial?: string;
  /** The first person's note. It reaches the second only if the introducer chooses to use it. */
  note?: string | null;
  submit: (
    reason: string,
    description: { label: string; text: string },
  ) => Promise<Outcome<unknown>>;
}

/** The last step of every intro: why the two should meet. */
export function ReasonForm({ pair, initial = '', note, submit }: Props) {
  const [first, second] = pair;
  const leaveWhenSent = useLeaveWhenSent();
  const form = useKeptForm({
    schema: introWords,
    initial: { reason: initial },
    draftKey: `intro:${first.id}:${second.id}`,
  });
  const isBlank = !useWatch({ control: form.control, name: 'reason' })?.trim();
  const send = form.submit(({ reason }) =>
    leaveWhenSent(
      submit(reason, { label: CARD.introOf(...pair), text: reason }),
      MAKE.sent(...pair),
    ),
  );

  return (
    <Stack>
      <FormText
        form={form}
        name="reason"
        label={MAKE.reason}
        hint={MAKE.hint}
        shape="paragraph"
        limit={TEXT_LIMITS.introReason}
      />
      {note && isBlank && (
        <Button
          kind="secondary"
          label={MAKE.passOnNote(first)}
          onPress={() => {
            form.setValue('reason', note);
            form.setFocus('reason');
          }}
        />
      )}
      <FormProblem form={form} />
      <Button label={MAKE.send} onPress={send} />
    </Stack>
  );
}
