import { availabilityApi } from '@intro-network/contracts/availability';

import { queuedWrite } from '@core/queue/queuedWrite';
import { rememberMe, useMe } from '@core/session/me';

import { WORDS } from '../wording';

const write = queuedWrite(availabilityApi.set, {
  refresh: ['me'],
  onSent: rememberMe,
  merge: (_, later) => later,
});

export const setAvailableUntil = (until: Date | null) =>
  write.submit(
    { body: { until: until?.toISOString() ?? null } },
    { label: WORDS.title, record: 'availability' },
  );

/** The end that I last chose, sent or not. It may have passed. */
export function useAvailableUntil(): string | null {
  const { availableUntil } = useMe();
  const pending = write.usePending().at(-1);
  return pending ? (pending.input.body.until ?? null) : availableUntil;
}
