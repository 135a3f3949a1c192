import { openChat } from '../backend/test/support/chat';
import { button, expect, field, tab, test, text } from './support/test';

async function chooseOnSheet(page, action) {
  await button(page, /block or report/i).click();
  await button(page.getByRole('dialog'), new RegExp(`^${action}`)).click();
}
const agree = (page, action) => button(page, action, { exact: true }).click();

async function connectedPair(community) {
  const ana = await community.join('Ana');
  const bo = await community.join('Bo', {
    needNow: { text: 'Buyers for my coin', audience: 'connections' },
  });
  await community.connect(ana, bo);
  return { ana, bo };
}

test('a member disconnects, blocks and unblocks', async ({ community, open }) => {
  const { ana, bo } = await connectedPair(community);
  const page = await open(ana, { path: `/members/${bo.id}` });
  await expect(text(page, 'Buyers for my coin')).toBeVisible();

  await chooseOnSheet(page, 'Disconnect');
  await agree(page, 'Disconnect');
  await expect(button(page, 'Ask to connect')).toBeVisible();
  await expect(text(page, 'Buyers for my coin')).toHaveCount(0);

  await chooseOnSheet(page, 'Block');
  await agree(page, 'Block');
  await expect(tab(page, 'Home')).toBeVisible();
  await expect.poll(async () => (await bo.send('GET', `/members/${ana.id}`)).status).toBe(404);

  await button(page, 'Profile').click();
  await button(page, 'Blocked').click();
  await button(page, 'Unblock Bo').click();
  await agree(page, 'Unblock');
  await expect(text(page, 'You have blocked nobody')).toBeVisible();
  await expect.poll(async () => (await bo.send('GET', `/members/${ana.id}`)).status).toBe(200);
});

test('reports of a signal and of a message reach the curators, one with a block', async ({
  community,
  open,
}) => {
  const { ana, bo } = await connectedPair(community);
  const curator = await community.signUp();
  await community.makeCurator(curator);
  const { message } = await (await openChat(community, bo, ana)).say('Send me money');
  const reports = async () => (await curator.get('/admin/reports')).items;
  const page = await open(ana, { path: `/members/${bo.id}` });

  await chooseOnSheet(page, 'Report');
  await page.getByRole('radio', { name: 'Need right now' }).click();
  await button(page, 'Send report').click();
  await expect(text(page, 'Say what is wrong')).toBeVisible();
  await field(page, 'What is wrong?').fill('It looks like a scam');
  await button(page, 'Send report').click();
  await expect(button(page, 'Message')).toBeVisible();
  expect(await reports()).toMatchObject([
    { reason: 'It looks like a scam', excerpt: 'Need right now: Buyers for my coin' },
  ]);

  await page.goto(`/report?memberId=${bo.id}&messageId=${message.id}`);
  await field(page, 'What is wrong?').fill('Now he is asking for money');
  await page.getByRole('switch', { name: 'Also block Bo' }).click();
  await button(page, 'Send report').click();
  await expect(tab(page, 'Home')).toBeVisible();
  expect((await reports())[0]).toMatchObject({ about: 'message', excerpt: 'Send me money' });
  await expect.poll(async () => (await ana.get('/blocks')).items).toMatchObject([{ id: bo.id }]);
});
