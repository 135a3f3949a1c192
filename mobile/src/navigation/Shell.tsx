import type { OwnProfile } from '@intro-network/contracts/members';
import { useEffect } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { followServer } from '@core/api/live';
import { useMarginsUncovered } from '@core/device/Layer';
import { sendWaiting } from '@core/queue/sender';
import type { Stage } from '@core/routes';
import { SignedInAs, useOwnProfileQuery } from '@core/session/me';
import { useRevocations } from '@core/session/revocation';
import { useSession } from '@core/session/session';
import { Screen } from '@shared/kit/Screen';
import { Loaded } from '@shared/kit/States';
import { StatusStrip } from '@shared/status/StatusStrip';
import { COMMON } from '@shared/wording';

import { FEATURES } from './features';
import { RootStack } from './RootStack';
import { useStyles } from './Shell.styles';

function stageOf(me: OwnProfile | null): Stage {
  if (!me) return 'signedOut';
  if (me.suspended) return 'suspended';
  return me.profileComplete ? 'member' : 'onboarding';
}

/** Lies beneath the screens, so it shows only beside them and behind the status bar. */
function MarginShade() {
  const styles = useStyles();
  return useMarginsUncovered() && <View testID="margin-shade" style={styles.shade} />;
}

/** The centred column that holds the status strip and whichever screens the sign-in allows. */
export function Shell() {
  const styles = useStyles();
  const token = useSession(session => session.token);
  const profile = useOwnProfileQuery();
  const me = (token && profile.data) || null;
  const stage = stageOf(me);

  useEffect(() => {
    if (!token) return;
    void sendWaiting();
    return followServer(token);
  }, [token]);
  useRevocations();

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.ground}>
      <MarginShade />
      <View style={styles.column}>
        {token && !me ? (
          <Screen title={COMMON.appName}>
            <Loaded read={profile}>{() => null}</Loaded>
          </Screen>
        ) : (
          <SignedInAs value={me}>
            {me && <StatusStrip />}
            <RootStack stage={stage} memberId={me?.id} />
            {stage === 'member' &&
              FEATURES.map(
                ({ Background }, at) => Background && <Background key={`${at} ${me?.id}`} />,
              )}
          </SignedInAs>
        )}
      </View>
    </SafeAreaView>
  );
}
