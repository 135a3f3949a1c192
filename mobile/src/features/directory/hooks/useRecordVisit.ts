import type { MemberProfile } from '@intro-network/contracts/directory';
import { profileViewsApi } from '@intro-network/contracts/premium';
import { useEffect } from 'react';

import { callApi } from '@core/api/http';

/** Records that this profile was opened. A visit made offline is dropped, not sent late. */
export function useRecordVisit({ id, relationship }: MemberProfile) {
  const own = relationship === 'self';
  useEffect(() => {
    if (!own) callApi(profileViewsApi.record, { body: { memberId: id } }).catch(() => undefined);
  }, [id, own]);
}
