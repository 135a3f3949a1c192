import { invitesApi } from '@intro-network/contracts/invites';

import { problemOf } from '@core/api/http';
import { useRead } from '@core/api/reads';

/** The code of an invite link, if it could be one, and what the server says about it. */
export function useInvitation(fromLink: string | undefined) {
  const code = invitesApi.preview.params.safeParse({ code: fromLink || undefined }).data?.code;
  const { data, error } = useRead(
    invitesApi.preview,
    { params: { code: code ?? '' } },
    { enabled: Boolean(code), fleeting: true },
  );
  const problem = error && problemOf(error);
  return {
    code,
    inviterName: data?.inviterName,
    closedBecause: problem?.code === 'not_found' ? problem.message : undefined,
  };
}
