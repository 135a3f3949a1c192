import { button } from '../../support/test';

export const visits = {
  'Paywall: free member': { as: 'stranger' },
  'Viewers: free member': { as: 'stranger' },
  'SignalEditor: refined': {
    params: () => ({ kind: 'needNow' }),
    async act(page) {
      await button(page, 'Refine: Need right now').click();
      await button(page, 'Use this wording').waitFor();
    },
  },
};
