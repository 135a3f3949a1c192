import { chatApi, type ConversationDetails } from '@intro-network/contracts/chat';
import { useEffect, useState } from 'react';

import { queryClient, queryKeyOf } from '@core/api/cache';
import { useRead } from '@core/api/reads';

const keyOf = (id: string) => queryKeyOf(chatApi.read, { params: { id } });

const cachedWith = (memberId: string) =>
  queryClient
    .getQueriesData<ConversationDetails>({ queryKey: queryKeyOf(chatApi.read) })
    .find(([, details]) => details?.other?.id === memberId)?.[1];

/**
 * Reads a conversation by its id or by the other member's. It is always cached under its own id,
 * so that either way in works offline, and so that it stays readable once the member is hidden.
 */
export function useConversationDetails(given: string) {
  const [id, setId] = useState(() => cachedWith(given)?.id ?? given);
  const read = useRead(chatApi.read, { params: { id } });
  const { data } = read;

  useEffect(() => {
    if (!data || data.id === id) return;
    queryClient.setQueryData(keyOf(data.id), data);
    queryClient.removeQueries({ queryKey: keyOf(id) });
    setId(data.id);
  }, [data, id]);
  return read;
}
