import { AVAILABILITY_MAX_HOURS } from '@intro-network/contracts/limits';

import { after, HOUR, MINUTE } from '../../platform/clock';
import { fieldRefusal } from '../../platform/refusal';

/** How far a device's clock may run ahead and still have its longest choice accepted. */
const CLOCK_SLACK = 5 * MINUTE;

/** When Networking Mode ends, or null for off. A queued write may arrive after its own end. */
export function availabilityEnd(asked: Date | null, now: Date): Date | null {
  if (!asked || asked <= now) return null;
  const latest = after(now, AVAILABILITY_MAX_HOURS * HOUR);
  if (asked <= latest) return asked;
  if (asked <= after(latest, CLOCK_SLACK)) return latest;
  throw fieldRefusal(
    'invalid',
    'until',
    `Networking Mode lasts ${AVAILABILITY_MAX_HOURS} hours at most. Choose an earlier time.`,
  );
}
