import { leaveScreen, type ScreenProps } from '@core/routes';
import { useSession } from '@core/session/session';
import { Button } from '@shared/kit/Button';
import { Notice } from '@shared/kit/Notice';
import { Screen } from '@shared/kit/Screen';

import { useInvitation } from '../hooks/useInvitation';
import { WORDS } from '../wording';
import { SignUpScreen } from './SignUpScreen';

function AlreadyMember({ route }: ScreenProps<'SignUp'>) {
  const { inviterName, closedBecause } = useInvitation(route.params?.code);
  return (
    <Screen title={WORDS.alreadyMember} lead={WORDS.needsNoInvite}>
      {inviterName && <Notice icon="ribbon" message={WORDS.leftUnused(inviterName)} />}
      {closedBecause && <Notice message={WORDS.inviteClosed} />}
      <Button label={WORDS.carryOn} onPress={leaveScreen} />
    </Screen>
  );
}

/** Where an invite link leads. Opening it while signed in never spends its code. */
export function JoinScreen(props: ScreenProps<'SignUp'>) {
  const signedIn = useSession(({ token }) => token !== null);
  return signedIn ? <AlreadyMember {...props} /> : <SignUpScreen {...props} />;
}
