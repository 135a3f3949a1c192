import type { Admission } from '@intro-network/contracts/accounts';

import { useUnsentCount } from '@core/queue/store';
import { revokeWhenOnline } from '@core/session/revocation';
import { useSession } from '@core/session/session';
import { beginSession } from '@core/session/signingIn';
import { confirm } from '@shared/kit/confirm';

import { WORDS } from '../wording';

/** Begins a session, but asks first if that would wipe another account's unsent writes. */
export function useAdmission() {
  const unsent = useUnsentCount();

  return async (admission: Admission) => {
    const agreed =
      unsent === 0 ||
      admission.member.id === useSession.getState().memberId ||
      (await confirm({
        title: WORDS.switchTitle,
        message: WORDS.othersUnsent(unsent),
        action: WORDS.switchAnyway,
        danger: true,
      }));
    if (agreed) beginSession(admission);
    else revokeWhenOnline(admission.sessionId);
  };
}
