import { accountsApi, type Admission } from '@intro-network/contracts/accounts';
import { meApi } from '@intro-network/contracts/members';

import { forgetCache, queryClient, queryKeyOf } from '../api/cache';
import { callApi } from '../api/http';
import { wipeAccountStores } from '../storage/keptStore';
import { useSession } from './session';

function forgetAccount() {
  wipeAccountStores();
  forgetCache();
}

export function beginSession({ token, member }: Admission) {
  if (member.id !== useSession.getState().memberId) forgetAccount();
  queryClient.setQueryData(queryKeyOf(meApi.read), member);
  useSession.setState({ token, memberId: member.id });
}

/** Signs out, and wipes the account's cache, drafts and unsent writes from this device. */
export function endSession() {
  // Signing out must work offline too. The token then ends at its expiry.
  callApi(accountsApi.signOut, {}).catch(() => undefined);
  useSession.setState({ token: null, memberId: null });
  forgetAccount();
}

// Another browser tab can sign out, or in as someone else.
useSession.subscribe(({ memberId }, before) => {
  if (before.memberId && memberId !== before.memberId && !useSession.persist.hasHydrated()) {
    queryClient.clear();
  }
});
