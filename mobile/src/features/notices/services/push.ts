import { createLocalPush } from '@core/push/localPush';
import type { Push } from '@core/push/push';

import { openDestination } from './destinations';

/** A push service plugs in here, as another `Push`. */
export const push: Push = createLocalPush(openDestination);
