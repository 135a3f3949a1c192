import { chatApi } from '@intro-network/contracts/chat';
import { focusManager } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useEffect, useSyncExternalStore } from 'react';

import { callApi, useReach } from '@core/api/http';
import { useOnScreen } from '@core/useOnScreen';

const watchApp = (changed: () => void) => focusManager.subscribe(changed);

/** Marks a conversation as read up to `seq`, but only while the member is looking at it. */
export function useReadMark(id: string, seq: number | undefined) {
  const appInFront = useSyncExternalStore(watchApp, () => focusManager.isFocused());
  const looking = useOnScreen() && appInFront;
  const reachable = useReach(reach => reach.reachable);

  useEffect(() => {
    if (!seq || !looking || !reachable) return;
    // Not queued: a mark that is lost leaves a dot until the next look, and needs no warning.
    callApi(chatApi.markRead, { params: { id }, body: { seq } }).catch(noop);
  }, [id, seq, looking, reachable]);
}
