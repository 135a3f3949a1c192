import { meApi, type OwnProfile } from '@intro-network/contracts/members';
import { useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { queryClient, queryKeyOf } from '../api/cache';
import { readOptions } from '../api/reads';
import { useSession } from './session';

export function useOwnProfileQuery() {
  const signedIn = useSession(({ token }) => token !== null);
  return useQuery({ ...readOptions(meApi.read, {}), enabled: signedIn });
}

export const SignedInAs = createContext<OwnProfile | null>(null);

/** My profile as the server last sent it. For signed-in screens only. */
export function useMe(): OwnProfile {
  const me = use(SignedInAs);
  if (!me) throw new Error('Nobody is signed in.');
  return me;
}

/** Shows the profile that a write returned, without waiting for another read. */
export function rememberMe(me: OwnProfile) {
  const queryKey = queryKeyOf(meApi.read);
  void queryClient.cancelQueries({ queryKey }, { revert: false });
  queryClient.setQueryData(queryKey, me);
}
