export const visits = {
  Thread: { params: ({ friend }) => ({ id: friend.id }) },
};
