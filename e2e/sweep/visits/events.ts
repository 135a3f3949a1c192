import { fitCamera, passCode } from '../../support/camera';
import { button, expect, text } from '../../support/test';

const params = ({ event }) => ({ id: event.id });

export const visits = {
  'Events: with a pass': { as: 'rightToLeft' },
  Event: { params },
  Pass: { params, as: 'rightToLeft' },
  'Pass: checked in': { params },
  Door: { params },
  'Door: with an answer': {
    params,
    async act(page, { event }) {
      await page.goto(`${event.path}/pass`);
      const pass = await passCode(page).screenshot();
      await page.goto(event.path);
      await page.clock.setFixedTime(Date.now());
      const camera = await fitCamera(page);
      await button(page, 'Scan passes').click();
      await camera.holdUp(pass);
      await expect(text(page, /, at \d\d:\d\d/)).toBeVisible();
      await camera.holdUp(null);
    },
  },
  GuestList: { params },
  Room: { params },
  'SubmitEvent: with errors': {
    async act(page) {
      await button(page, 'Send for review').click();
      await expect(text(page, 'Give the event a title.')).toBeVisible();
    },
  },
};
