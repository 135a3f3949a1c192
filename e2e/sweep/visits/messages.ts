import { button, field } from '../../support/test';

const withFriend = ({ friend }) => ({ id: friend.id });
const send = page => button(page, 'Send', { exact: true }).click();

export const visits = {
  Thread: { params: withFriend },
  'Thread: empty, with a quote': {
    params: ({ rightToLeft }) => ({ id: rightToLeft.id, quote: 'needNow' }),
  },
  'Thread: too long': {
    params: withFriend,
    async act(page) {
      await field(page, 'Message').fill('Too long. '.repeat(201));
      await send(page);
    },
  },
  'Thread: not sent': {
    params: withFriend,
    async act(page) {
      await page.route('**/chat-tokens', route => route.abort());
      await page.reload();
      await field(page, 'Message').fill('Is this getting through?');
      await send(page);
      await button(page, 'Retry').waitFor();
    },
  },
  'Thread: message options': {
    params: withFriend,
    async act(page) {
      await page.getByTestId('bubble').filter({ hasText: 'example.org' }).last().press('Enter');
      await button(page, 'Copy text').waitFor();
    },
  },
};
