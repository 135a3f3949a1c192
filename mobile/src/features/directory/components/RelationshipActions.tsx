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

/** What I can do next with this member. Only a connection can be messaged. */
export function RelationshipActions({ member }: { member: MemberProfile }) {
  const navigation = useNavigation();
  const { id, relationship } = member;
  const [mutual] = member.mutuals;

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
      {relationship === 'none' ? (
        <Button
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
