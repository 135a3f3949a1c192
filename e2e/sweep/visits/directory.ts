import { field } from '../../support/test';

export const visits = {
  'Directory: searching': {
    async act(page) {
      await field(page, 'Search names and signals').fill('wolfe');
      await page.getByTestId('marked').first().waitFor();
    },
  },
  Member: { params: ({ friend }) => ({ id: friend.id }) },
  'Member: not connected': { params: ({ stranger }) => ({ id: stranger.id }) },
  'Member: request received': { params: ({ requester }) => ({ id: requester.id }) },
};
