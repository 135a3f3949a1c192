import { meApi } from '@intro-network/contracts/members';

import { queuedWrite } from '@core/queue/queuedWrite';
import { rememberMe } from '@core/session/me';

export const detailsWrite = queuedWrite(meApi.editDetails, {
  refresh: [],
  onSent: rememberMe,
  merge: (earlier, later) => ({ body: { ...earlier.body, ...later.body } }),
});
