import { availabilityApi } from '@intro-network/contracts/availability';

import type { Platform } from '../../platform/platform';
import { readOwnProfile } from '../ownProfile';
import { setAvailability } from './application';

export function mountAvailability({ serve }: Platform) {
  serve(availabilityApi.set, {
    run: (work, { body: { until } }) => setAvailability(work, until ? new Date(until) : null),
    replay: readOwnProfile,
  });
}
