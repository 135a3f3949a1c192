export const visits = {
  RequestComposer: { params: ({ stranger }) => ({ memberId: stranger.id }) },
  AskIntro: { params: ({ stranger }) => ({ personId: stranger.id }) },
};
