import { recordId } from '@intro-network/contracts/common';
import { directoryApi } from '@intro-network/contracts/directory';

import { useRead } from '@core/api/reads';

/** The member that a route names. One who is hidden has no profile, but can still be acted on. */
export function useSubject(fromRoute: string | undefined) {
  const id = recordId.safeParse(fromRoute).data;
  const { data } = useRead(
    directoryApi.profile,
    { params: { id: id ?? '' } },
    { enabled: id !== undefined },
  );
  return id === undefined ? undefined : { ...data, id };
}
