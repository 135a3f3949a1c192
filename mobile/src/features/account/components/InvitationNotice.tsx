import { Notice } from '@shared/kit/Notice';

import type { useInvitation } from '../hooks/useInvitation';
import { WORDS } from '../wording';

export function InvitationNotice({ inviterName, closedBecause }: ReturnType<typeof useInvitation>) {
  if (inviterName) {
    return <Notice tone="success" icon="ribbon" message={WORDS.vouched(inviterName)} />;
  }
  return closedBecause && <Notice message={closedBecause} />;
}
