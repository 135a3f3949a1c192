import { accountsApi } from '@intro-network/contracts/accounts';
import NetInfo from '@react-native-community/netinfo';
import { noop, without } from 'es-toolkit';
import { useEffect } from 'react';

import { callApi } from '../api/http';
import { deviceStore } from '../storage/keptStore';

const RETRY_MS = 30_000;

/** The sign-ins that have ended here, and not yet on the server. An id can do nothing but end one. */
const useEnded = deviceStore<{ ids: string[] }>('endedSessions', { ids: [] });

export const revokeWhenOnline = (id: string) => useEnded.setState(({ ids }) => void ids.push(id));

async function revoke(id: string) {
  await callApi(accountsApi.revoke, { params: { id } });
  useEnded.setState(({ ids }) => ({ ids: without(ids, id) }));
}

/** Tells the server of each ended sign-in as soon as it can be reached, whoever is signed in then. */
export function useRevocations() {
  const next = useEnded(({ ids }) => ids[0]);

  useEffect(() => {
    if (!next) return;
    const attempt = () => void revoke(next).catch(noop);
    const timer = setInterval(attempt, RETRY_MS);
    // A new listener is told the present state at once.
    const stopWatching = NetInfo.addEventListener(attempt);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [next]);
}
