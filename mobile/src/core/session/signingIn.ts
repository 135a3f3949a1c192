import type { Admission } from '@intro-network/contracts/accounts';
import { meApi } from '@intro-network/contracts/members';

import { forgetCache, queryClient, queryKeyOf } from '../api/cache';
import { forgetSavedJson } from '../device/saveJson';
import { wipeAccountStores } from '../storage/keptStore';
import { revokeWhenOnline } from './revocation';
import { useSession } from './session';

function forgetAccount() {
  wipeAccountStores();
  forgetCache();
  forgetSavedJson();
}

function revokeToken() {
  const { sessionId } = useSession.getState();
  if (sessionId) revokeWhenOnline(sessionId);
}

export function beginSession({ token, sessionId, member }: Admission) {
  revokeToken();
  if (member.id !== useSession.getState().memberId) forgetAccount();
  queryClient.setQueryData(queryKeyOf(meApi.read), member);
  useSession.setState({ token, sessionId, memberId: member.id });
}

/** Signs out, and wipes the account's cache, drafts and unsent writes from this device. */
export function endSession() {
  revokeToken();
  useSession.setState({ token: null, sessionId: null, memberId: null });
  forgetAccount();
}

// Another browser tab can sign out, or in as someone else.
useSession.subscribe(({ memberId }, before) => {
  if (before.memberId && memberId !== before.memberId && !useSession.persist.hasHydrated()) {
    queryClient.clear();
  }
});
