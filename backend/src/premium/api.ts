import { billingApi, draftsApi, profileViewsApi } from '@intro-network/contracts/premium';

import type { Platform } from '../platform/platform';
import { purchase, readEntitlement, readOffer, storeOf } from './billing';
import { forgetPastUsage } from './drafting/allowance';
import { createDrafting } from './drafting/application';
import { listViewers, recordView } from './profileViews';

export function mountPremium(platform: Platform) {
  const { serve, settings, addChore } = platform;
  const store = storeOf(settings);
  const drafting = createDrafting(platform);

  serve(billingApi.plans, async reading => ({
    ...(await readOffer(reading, store)),
    drafter: drafting.kind,
  }));
  serve(billingApi.entitlement, readEntitlement);
  serve(billingApi.purchase, (work, { body }) => purchase(work, store, body));

  serve(draftsApi.message, {
    prepare: (reading, { body }) => drafting.draftMessage(reading, body.memberId),
    run: (_work, _input, draft) => Promise.resolve(draft),
  });
  serve(draftsApi.refine, {
    prepare: (reading, { body }) => drafting.refineSignal(reading, body),
    run: (_work, _input, draft) => Promise.resolve(draft),
  });
  addChore(forgetPastUsage);

  serve(profileViewsApi.record, (work, { body }) => recordView(work, body.memberId));
  serve(profileViewsApi.list, (reading, { query }) => listViewers(reading, query));
}
