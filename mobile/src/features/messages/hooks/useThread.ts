import type { ConversationDetails } from '@intro-network/contracts/chat';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { forgetUnsent, useUnsentIn } from '@core/chat/unsent';
import { useMe } from '@core/session/me';
import { useOnScreen } from '@core/useOnScreen';

import { historyOptions, loadEarlier } from '../services/history';
import { linesOf } from '../services/lines';
import { useReadMark } from './useReadMark';

/** A conversation's lines as far back as they are loaded, and the way to load more. */
export function useThread({ id }: ConversationDetails) {
  const { id: ownId } = useMe();
  const history = useQuery({ ...historyOptions(id), subscribed: useOnScreen() });
  const earlier = useMutation({ mutationFn: () => loadEarlier(id) });
  const { data: messages, error, refetch } = history;
  const unsent = useUnsentIn(id);
  const lines = useMemo(
    () => messages && linesOf(messages, unsent, ownId),
    [messages, unsent, ownId],
  );

  // A message whose acknowledgement was lost turns up in the history.
  useEffect(() => {
    for (const { clientId } of unsent) {
      const isStored = messages?.some(
        each => each.clientId === clientId && each.senderId === ownId,
      );
      if (isStored) forgetUnsent(clientId);
    }
  }, [messages, unsent, ownId]);

  const last = messages?.at(-1);
  useReadMark(id, last?.senderId === ownId ? undefined : last?.seq);

  const hasEarlier = (messages?.[0]?.seq ?? 1) > 1;
  return {
    read: { data: lines, error, refetch },
    hasEarlier,
    earlierFault: earlier.error,
    showEarlier: () => void (hasEarlier && !earlier.isPending && earlier.mutate()),
  };
}

export type Thread = ReturnType<typeof useThread>;
