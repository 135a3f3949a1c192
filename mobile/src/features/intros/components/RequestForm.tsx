import type { MemberProfile } from '@intro-network/contracts/directory';
import { TEXT_LIMITS } from '@intro-network/contracts/limits';
import { type RequestAllowance, requestWords } from '@intro-network/contracts/requests';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';

import { FormProblem, FormText } from '@shared/forms/FormParts';
import { useKeptForm } from '@shared/forms/useKeptForm';
import { Button } from '@shared/kit/Button';
import { Card, Stack } from '@shared/kit/Layout';
import { Notice } from '@shared/kit/Notice';
import { Words } from '@shared/kit/Words';
import { MemberHeader } from '@shared/members/MemberHeader';
import { requestSending } from '@shared/members/requestSending';
import { DraftButton } from '@shared/premium/DraftButton';

import { useLeaveWhenSent } from '../hooks/useLeaveWhenSent';
import { CARD, COMPOSER } from '../wording';
import { TheirSignals } from './CardParts';

interface Props {
  member: MemberProfile;
  allowance: RequestAllowance | undefined;
}

/** It stands above the form, so that nobody writes a message that they cannot send. */
function NoneLeft({ member, allowance }: Props) {
  const navigation = useNavigation();
  if (!allowance?.renewsAt) return null;
  return (
    <Notice message={COMPOSER.noneLeft(allowance.renewsAt)}>
      {member.mutuals.length > 0 && (
        <Button
          kind="secondary"
          compact
          label={COMPOSER.askInstead}
          onPress={() => navigation.navigate('AskIntro', { personId: member.id })}
        />
      )}
      <Button
        kind="secondary"
        compact
        label={COMPOSER.seePremium}
        onPress={() => navigation.navigate('Paywall')}
      />
    </Notice>
  );
}

export function RequestForm({ member, allowance }: Props) {
  const leaveWhenSent = useLeaveWhenSent();
  const form = useKeptForm({
    schema: requestWords,
    initial: { message: '' },
    draftKey: `request:${member.id}`,
  });
  const typed = useWatch({ control: form.control, name: 'message' }) ?? '';
  const send = form.submit(({ message }) =>
    leaveWhenSent(
      requestSending.submit(
        { body: { toId: member.id, message } },
        { label: CARD.requestTo(member), text: message },
      ),
      COMPOSER.sent(member),
    ),
  );

  return (
    <>
      <NoneLeft member={member} allowance={allowance} />
      <Card>
        <MemberHeader member={member} />
        <TheirSignals member={member} />
      </Card>
      <Stack>
        <FormText
          form={form}
          name="message"
          label={COMPOSER.message}
          hint={COMPOSER.hint(member)}
          shape="paragraph"
          limit={TEXT_LIMITS.requestMessage}
        />
        <DraftButton
          memberId={member.id}
          text={typed}
          onText={text => form.setValue('message', text)}
        />
        <FormProblem form={form} />
        <Button label={COMPOSER.send} disabled={allowance?.remaining === 0} onPress={send} />
        {allowance?.remaining ? (
          <Words variant="label" tone="quiet">
            {COMPOSER.remaining(allowance.remaining)}
          </Words>
        ) : null}
      </Stack>
    </>
  );
}
