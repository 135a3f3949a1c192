import { curationApi } from '@intro-network/contracts/curation';

import type { Platform } from '../platform/platform';
import { claimCuration } from './claim';
import { addCurator, removeCurator } from './curators';
import { readLog } from './log';
import { endPremium, grantPremium } from './premiumGrants';
import { findMembers } from './standing';
import { reinstate, suspend } from './suspension';

/** Reports and events are reviewed by routes of their own contexts, which write to the same log. */
export function mountCuration({ serve }: Platform) {
  serve(curationApi.claim, (work, { body }) => claimCuration(work, body.code));
  serve(curationApi.members, (reading, { query }) => findMembers(reading, query));
  serve(curationApi.suspend, (work, { params }) => suspend(work, params.id));
  serve(curationApi.reinstate, (work, { params }) => reinstate(work, params.id));
  serve(curationApi.grantPremium, (work, { params, body }) =>
    grantPremium(work, params.id, body.days),
  );
  serve(curationApi.endPremium, (work, { params }) => endPremium(work, params.id));
  serve(curationApi.addCurator, (work, { params }) => addCurator(work, params.id));
  serve(curationApi.removeCurator, (work, { params }) => removeCurator(work, params.id));
  serve(curationApi.log, (reading, { query }) => readLog(reading, query));
}
