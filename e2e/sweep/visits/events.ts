import { button, expect, text } from '../../support/test';

const params = ({ event }) => ({ id: event.id });

export const visits = {
  'Events: with a pass': { as: 'rightToLeft' },
  Event: { params },
  Pass: { params, as: 'rightToLeft' },
  'Pass: checked in': { params },
  Door: { params },
  GuestList: { params },
  Room: { params },
  'SubmitEvent: with errors': {
    async act(page) {
      await button(page, 'Send for review').click();
      await expect(text(page, 'Give the event a title.')).toBeVisible();
    },
  },
};
