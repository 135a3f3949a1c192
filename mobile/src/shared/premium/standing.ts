import { meApi, type OwnProfile } from '@intro-network/contracts/members';
import type { Entitlement } from '@intro-network/contracts/premium';

import { queryClient, queryKeyOf } from '@core/api/cache';
import { rememberMe } from '@core/session/me';

const cachedMe = () => queryClient.getQueryData<OwnProfile>(queryKeyOf(meApi.read));

/** For code that outlives a render, such as an action that waits for the paywall. */
export const isPremiumNow = () => cachedMe()?.isPremium ?? false;

/** Shows on every screen what the server has just said of my Premium. */
export function rememberEntitlement({ active, endsAt }: Pick<Entitlement, 'active' | 'endsAt'>) {
  const me = cachedMe();
  if (me) rememberMe({ ...me, isPremium: active, premiumExpiresAt: endsAt });
}
