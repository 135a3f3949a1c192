import { availabilityApi } from '@intro-network/contracts/availability';

import type { Platform } from '../../platform/platform';
import { readOwnProfile } from '../ownProfile';
import { forgetEndedAvailability, setAvailability } from './application';

export function mountAvailability({ serve, addChore }: Platform) {
  addChore(forgetEndedAvailability);
  serve(availabilityApi.set, {
    run: (work, { body: { until } }) => setAvailability(work, until ? new Date(until) : null),
    replay: readOwnProfile,
  });
}
