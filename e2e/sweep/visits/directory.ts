export const visits = {
  Member: { params: ({ friend }) => ({ id: friend.id }) },
  'Member: not connected': { params: ({ stranger }) => ({ id: stranger.id }) },
};
