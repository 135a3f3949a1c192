import { TEXT_LIMITS } from '@intro-network/contracts/limits';

import { button, expect, field, text } from '../../support/test';
import { longest } from '../world';

const fromNeed = ({ friend }) => ({ personId: friend.id, signal: 'needNow' });

export const visits = {
  'Intros: declining': {
    async act(page) {
      await button(page, /^Decline: Request from/).click();
      await expect(button(page, 'Decline request')).toBeVisible();
    },
  },
  'Intros: empty': { as: 'stranger' },
  Request: { params: ({ request }) => ({ id: request.id }) },
  Intro: { params: ({ intro }) => ({ id: intro.id }) },
  RequestComposer: {
    params: ({ stranger }) => ({ memberId: stranger.id }),
    async act(page) {
      await field(page, 'Your message').fill(longest(TEXT_LIMITS.requestMessage + 1));
      await button(page, 'Send request').click();
      await expect(text(page, 'is too long')).toBeVisible();
    },
  },
  AskIntro: { params: ({ stranger }) => ({ personId: stranger.id }) },
  FulfilAsk: { params: ({ ask }) => ({ id: ask.id }) },
  'MakeIntro: from a need': { params: fromNeed },
  'MakeIntro: the reason': {
    params: fromNeed,
    async act(page, { muted }) {
      await page.getByRole('textbox', { name: 'Search your connections' }).fill('土壌');
      await button(page, muted.name).click();
      await expect(button(page, 'Send intro')).toBeVisible();
    },
  },
};
