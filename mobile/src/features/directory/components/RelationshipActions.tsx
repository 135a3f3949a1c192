import type { MemberProfile } from '@intro-network/contracts/directory';
import { useNavigation } from '@react-navigation/native';

import { Button } from '@shared/kit/Button';
import { Card, Row, Stack } from '@shared/kit/Layout';
import { Mark } from '@shared/kit/Notice';
import { Words } from '@shared/kit/Words';

import { WORDS } from '../wording';

function PendingRequest({ member: { request, relationship } }: { member: MemberProfile }) {
  const navigation = useNavigation();
  const received = relationship === 'requestReceived';
  if (!request) return null;
  return (
    <Card>
      <Mark
        icon="time-outline"
        tone="quiet"
        label={received ? WORDS.requestReceived : WORDS.requestSent}
      />
      {request.message ? <Words>{request.message}</Words> : null}
      <Button
        kind={received ? 'primary' : 'secondary'}
        label={received ? WORDS.answerRequest : WORDS.seeRequest}
        onPress={() => navigation.navigate('Request', { id: request.id })}
      />
    </Card>
  );
}

function OpenIntro({ member: { intro, mutuals } }: { member: MemberProfile }) {
  const navigation = useNavigation();
  const introducer = mutuals.find(({ id }) => id === intro?.introducerId);
  if (!intro || !introducer) return null;
  const { id, proposed } = intro;
  return (
    <Card tone="needNow">
      <Mark
        icon="git-merge-outline"
        tone="needNow"
        label={(proposed ? WORDS.introProposed : WORDS.introAsked)(introducer.name)}
      />
      <Button
        kind={proposed ? 'primary' : 'secondary'}
        label={proposed ? WORDS.seeIntro : WORDS.seeAsk}
        onPress={() => navigation.navigate('Intro', { id })}
      />
    </Card>
  );
}

/** What I can do next with this member. Only a connection can be messaged. */
export function RelationshipActions({ member }: { member: MemberProfile }) {
  const navigation = useNavigation();
  const { id, relationship, intro } = member;
  // While one mutual has not answered, another can be asked.
  const mutual = !intro?.proposed && member.mutuals.find(one => one.id !== intro?.introducerId);

  if (relationship === 'self') {
    return <Button label={WORDS.editSignals} onPress={() => navigation.navigate('SignalEditor')} />;
  }
  if (relationship === 'connected') {
    return (
      <Row>
        <Button grow label={WORDS.message} onPress={() => navigation.navigate('Thread', { id })} />
        <Button
          grow
          kind="secondary"
          label={WORDS.introduceTo}
          onPress={() => navigation.navigate('MakeIntro', { personId: id })}
        />
      </Row>
    );
  }
  return (
    <Stack gap="sm">
      <OpenIntro member={member} />
      {relationship === 'none' ? (
        <Button
          kind={intro ? 'secondary' : 'primary'}
          label={WORDS.askToConnect}
          onPress={() => navigation.navigate('RequestComposer', { memberId: id })}
        />
      ) : (
        <PendingRequest member={member} />
      )}
      {mutual && relationship !== 'requestReceived' && (
        <Button
          kind="secondary"
          label={WORDS.askToIntroduce(mutual.name)}
          onPress={() => navigation.navigate('AskIntro', { personId: id, introducerId: mutual.id })}
        />
      )}
    </Stack>
  );
}
