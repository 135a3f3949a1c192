import { cardsApi, meApi } from '@intro-network/contracts/members';

import type { Platform } from '../platform/platform';
import { loadCards } from './cards';
import { editDetails, editSignals, readOwnProfile } from './ownProfile';

export function mountMembers({ serve }: Platform) {
  serve(meApi.read, readOwnProfile);
  serve(meApi.editDetails, {
    run: (work, { body }) => editDetails(work, body),
    replay: readOwnProfile,
  });
  serve(meApi.editSignals, {
    run: (work, { body }) => editSignals(work, body),
    replay: readOwnProfile,
  });
  serve(cardsApi.current, async (reading, { query }) => ({
    items: [...(await loadCards(reading, query.ids)).values()],
  }));
}
