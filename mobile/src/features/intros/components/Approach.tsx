import { directoryApi, type MemberProfile } from '@intro-network/contracts/directory';
import { type RequestAllowance, requestsApi } from '@intro-network/contracts/requests';
import type { ReactNode } from 'react';

import { useRead } from '@core/api/reads';
import { Notice } from '@shared/kit/Notice';
import { Loaded } from '@shared/kit/States';

import { APPROACH } from '../wording';
import { MessageButton } from './CardEnds';

interface Props {
  memberId: string;
  /** The allowance is missing while offline, when the server will have the last word. */
  children: (member: MemberProfile, allowance: RequestAllowance | undefined) => ReactNode;
}

/** Shows its form if I can approach this member, and otherwise says why not before I write. */
export function Approach({ memberId, children }: Props) {
  const profile = useRead(directoryApi.profile, { params: { id: memberId } });
  const { data: allowance } = useRead(
    requestsApi.allowance,
    { query: { toId: memberId } },
    { fleeting: true },
  );

  function content(member: MemberProfile) {
    if (member.relationship === 'self') return <Notice message={APPROACH.yourself} />;
    if (member.connected) {
      return (
        <Notice tone="success" message={APPROACH.connected(member)}>
          <MessageButton member={member} />
        </Notice>
      );
    }
    if (allowance?.waitUntil && !member.request) {
      return <Notice message={APPROACH.mustWait(allowance.waitUntil)} />;
    }
    return children(member, allowance);
  }

  return <Loaded read={profile}>{content}</Loaded>;
}
