import { useEffect } from 'react';

import { refresh } from '@core/api/cache';
import { useMe } from '@core/session/me';
import { useFromClock } from '@shared/time/useFromClock';

/** No live event marks an expiry, so the app asks the server again when the end has passed. */
export function ExpiryWatch() {
  const { isPremium, premiumExpiresAt } = useMe();
  const due = useFromClock(now => isPremium && Date.parse(premiumExpiresAt ?? '') <= now);
  useEffect(() => {
    if (due) void refresh(['me']);
  }, [due]);
  return null;
}
