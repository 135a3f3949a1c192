import { useMe } from '@core/session/me';

import { detailsWrite } from '../services/detailsWrite';

/** My profile, with the name and headline of any edit that is still waiting to be sent. */
export function useOwnDetails() {
  return detailsWrite.usePending().reduce((me, { input }) => ({ ...me, ...input.body }), useMe());
}
