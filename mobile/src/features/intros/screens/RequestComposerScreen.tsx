import type { MemberProfile } from '@intro-network/contracts/directory';
import type { RequestAllowance } from '@intro-network/contracts/requests';

import type { ScreenProps } from '@core/routes';
import { Stack } from '@shared/kit/Layout';
import { Notice } from '@shared/kit/Notice';
import { Screen } from '@shared/kit/Screen';

import { Approach } from '../components/Approach';
import { OneItem } from '../components/OneItem';
import { RequestForm } from '../components/RequestForm';
import { APPROACH, COMPOSER } from '../wording';

/** A pair has one request at a time, so a pending one, theirs or mine, takes the form's place. */
function content(member: MemberProfile, allowance: RequestAllowance | undefined) {
  if (!member.request) return <RequestForm key={member.id} member={member} allowance={allowance} />;
  return (
    <Stack>
      {member.relationship === 'requestReceived' && <Notice message={APPROACH.crossed(member)} />}
      <OneItem kind="request" id={member.request.id} />
    </Stack>
  );
}

export const RequestComposerScreen = ({ route }: ScreenProps<'RequestComposer'>) => (
  <Screen title={COMPOSER.title}>
    <Approach memberId={route.params.memberId}>{content}</Approach>
  </Screen>
);
