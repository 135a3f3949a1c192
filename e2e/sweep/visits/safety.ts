export const visits = {
  MemberSafety: { params: ({ friend }) => ({ memberId: friend.id }) },
  Report: { params: ({ friend }) => ({ memberId: friend.id }) },
};
