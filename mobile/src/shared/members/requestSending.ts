import { requestsApi } from '@intro-network/contracts/requests';

import { queuedWrite } from '@core/queue/queuedWrite';

/** Asks to connect, from the composer or from an event's room. */
export const requestSending = queuedWrite(requestsApi.send, { refresh: ['request'] });
