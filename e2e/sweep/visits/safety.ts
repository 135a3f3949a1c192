import { button, expect } from '../../support/test';

const aboutFriend = ({ friend }) => ({ memberId: friend.id });

export const visits = {
  MemberSafety: { params: aboutFriend },
  'MemberSafety: asking before a block': {
    params: aboutFriend,
    async act(page) {
      await button(page, /^Block/).click();
      await expect(button(page, 'Cancel')).toBeVisible();
    },
  },
  Report: { params: world => ({ ...aboutFriend(world), signal: 'needNow' }) },
};
