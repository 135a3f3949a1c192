import { directoryApi } from '@intro-network/contracts/directory';
import { type MemberFace, memberFace } from '@intro-network/contracts/members';
import { useMemo } from 'react';

import { queryClient } from '@core/api/cache';
import { useRead } from '@core/api/reads';

function faceWithin(data: unknown, id: string): MemberFace | undefined {
  if (typeof data !== 'object' || data === null) return undefined;
  if ('id' in data && data.id === id) return memberFace.safeParse(data).data;
  for (const part of Object.values(data)) {
    const face = faceWithin(part, id);
    if (face) return face;
  }
}

/**
 * The member whom a new note is about: undefined while loading, null for nobody. The screen that led
 * here showed them, so they are somewhere in the cache, even offline.
 */
export function useSubject(id = ''): MemberFace | null | undefined {
  const cached = useMemo(() => faceWithin(queryClient.getQueriesData({}), id), [id]);
  const profile = useRead(
    directoryApi.profile,
    { params: { id } },
    { enabled: id !== '' && !cached },
  );
  if (cached) return cached;
  if (profile.data) return memberFace.parse(profile.data);
  return !id || profile.error ? null : undefined;
}
