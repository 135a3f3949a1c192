import { scrollUntil } from '../../support/feed';
import { button } from '../../support/test';

const STRIDE = { step: 2000 };
const reachEntry = page => scrollUntil(page, button(page, /^More: Friend/), STRIDE);

export const visits = {
  'Home: an entry': { act: reachEntry },
  'Home: More': {
    async act(page) {
      await reachEntry(page);
      await button(page, /^More: Friend/).click();
    },
  },
  'Home: no connections': {
    as: 'requester',
    act: page => scrollUntil(page, button(page, 'Open the Directory'), STRIDE),
  },
};
