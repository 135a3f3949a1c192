import { requestsApi } from '@intro-network/contracts/requests';

import { queuedWrite } from '@core/queue/queuedWrite';

/** A request to connect, from the composer or from a room. */
export const requestWrite = queuedWrite(requestsApi.send, { refresh: ['request'] });
