import type { MemberProfile } from '@intro-network/contracts/directory';
import { askWords } from '@intro-network/contracts/intros';
import { TEXT_LIMITS } from '@intro-network/contracts/limits';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { ScreenProps } from '@core/routes';
import { FormProblem, FormText } from '@shared/forms/FormParts';
import { useKeptForm } from '@shared/forms/useKeptForm';
import { Button } from '@shared/kit/Button';
import { Card, Stack } from '@shared/kit/Layout';
import { Screen } from '@shared/kit/Screen';
import { NothingHere } from '@shared/kit/States';
import { MemberHeader } from '@shared/members/MemberHeader';

import { Approach } from '../components/Approach';
import { MutualChoice } from '../components/MutualChoice';
import { useLeaveWhenSent } from '../hooks/useLeaveWhenSent';
import { introWrites } from '../services/writes';
import { ASK, COMPOSER } from '../wording';

function AskForm({ person, suggestedId }: { person: MemberProfile; suggestedId?: string }) {
  const navigation = useNavigation();
  const [chosenId, setChosenId] = useState(suggestedId);
  const leaveWhenSent = useLeaveWhenSent();
  const form = useKeptForm({
    schema: askWords,
    initial: { message: '' },
    draftKey: `ask:${person.id}`,
  });
  const introducer = person.mutuals.find(({ id }) => id === chosenId) ?? person.mutuals[0];

  if (!introducer) {
    return (
      <NothingHere icon="people-outline" message={ASK.noMutuals(person)}>
        <Button
          label={COMPOSER.title}
          onPress={() => navigation.navigate('RequestComposer', { memberId: person.id })}
        />
      </NothingHere>
    );
  }

  const send = form.submit(({ message }) =>
    leaveWhenSent(
      introWrites.ask.submit(
        { body: { introducerId: introducer.id, personId: person.id, message } },
        { label: ASK.label(person), text: message },
      ),
      ASK.sent(introducer),
    ),
  );

  return (
    <>
      <Card>
        <MemberHeader member={person} />
      </Card>
      <MutualChoice mutuals={person.mutuals} chosenId={introducer.id} onChoose={setChosenId} />
      <Stack>
        <FormText
          form={form}
          name="message"
          label={ASK.note}
          hint={ASK.hint(introducer, person)}
          shape="paragraph"
          limit={TEXT_LIMITS.introReason}
        />
        <FormProblem form={form} />
        <Button label={ASK.send(introducer)} onPress={send} />
      </Stack>
    </>
  );
}

export function AskIntroScreen({ route }: ScreenProps<'AskIntro'>) {
  const { personId, introducerId } = route.params;
  return (
    <Screen title={ASK.title}>
      <Approach memberId={personId}>
        {person => <AskForm key={person.id} person={person} suggestedId={introducerId} />}
      </Approach>
    </Screen>
  );
}
