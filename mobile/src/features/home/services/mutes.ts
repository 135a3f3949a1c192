import { mutesApi } from '@intro-network/contracts/feed';
import { PAGE_SIZE } from '@intro-network/contracts/limits';
import type { MemberFace } from '@intro-network/contracts/members';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { queryClient } from '@core/api/cache';
import { callApi } from '@core/api/http';
import { readOptions, useRead } from '@core/api/reads';
import { queuedWrite } from '@core/queue/queuedWrite';
import { type QueuedWrite, useQueue } from '@core/queue/store';

import { WORDS } from '../wording';

/** The server leaves out every muted member. These serve to hide the rows that were read earlier. */
const FIRST_MUTED = { query: { limit: PAGE_SIZE.max } };

const muting = queuedWrite(mutesApi.mute, { refresh: ['mute'] });
const unmuting = queuedWrite(mutesApi.unmute, { refresh: ['mute'] });

export const mute = ({ id, name }: MemberFace) =>
  muting.enqueue({ params: { memberId: id } }, { label: WORDS.muting(name) });

export const unmute = ({ id, name }: MemberFace) =>
  unmuting.enqueue({ params: { memberId: id } }, { label: WORDS.unmuting(name) });

const idsOf = (page?: { items: MemberFace[] }) => page?.items.map(({ id }) => id) ?? [];

export const fetchMutedIds = async () => idsOf(await callApi(mutesApi.list, FIRST_MUTED));

export const cachedMutedIds = () =>
  idsOf(queryClient.getQueryData(readOptions(mutesApi.list, FIRST_MUTED).queryKey));

/** For each member with a mute or an unmute still in the queue, whether the last one mutes them. */
export function useUnsentMutes(): ReadonlyMap<string, boolean> {
  const writes = useQueue(
    useShallow(({ waiting }) => waiting.filter(({ path }) => path === mutesApi.mute.path)),
  ) as QueuedWrite<{ params: { memberId: string } }>[];
  return useMemo(
    () =>
      new Map(
        writes.map(({ method, input }) => [input.params.memberId, method === mutesApi.mute.method]),
      ),
    [writes],
  );
}

/** Who is muted, counting the changes that have not been sent yet. */
export function useMutedIds(): ReadonlySet<string> {
  const { data } = useRead(mutesApi.list, FIRST_MUTED);
  const unsent = useUnsentMutes();
  return useMemo(
    () => new Set([...idsOf(data), ...unsent.keys()].filter(id => unsent.get(id) ?? true)),
    [data, unsent],
  );
}
