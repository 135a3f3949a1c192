import { openChat } from '../backend/test/support/chat';
import { button, expect, test, text } from './support/test';

test('each kind of notification opens its screen, and can be switched off', async ({
  community,
  open,
}) => {
  const names = ['Ana', 'Ben', 'Cleo', 'Dev', 'Eve', 'Finn'];
  const [ana, ben, cleo, dev, eve, finn] = await Promise.all(names.map(n => community.join(n)));
  for (const [one, other] of [
    [ana, ben],
    [ana, cleo],
    [ben, dev],
  ])
    await community.connect(one, other);
  const bens = await openChat(community, ben, ana);
  const asked = await ana.post('/requests', { toId: finn.id, message: 'Hello' });

  const page = await open(ana, { path: '/settings/notifications' });
  const banner = page.getByRole('status', { name: 'Notification' });
  const { sockets } = community.platform.io.of('/live');
  async function openSettings() {
    const before = [...sockets.keys()];
    await page.goto('/settings/notifications');
    await expect.poll(() => [...sockets.keys()].some(id => !before.includes(id))).toBe(true);
  }

  const intros = /\/intros$/;
  const kinds = [
    ['Eve wants to connect', intros, () => eve.post('/requests', { toId: ana.id, message: 'Hi' })],
    [
      'Ben is asking for an intro',
      intros,
      () =>
        ben.post('/intros/asks', { introducerId: ana.id, personId: cleo.id, message: 'Please' }),
    ],
    [
      'Ben has an intro for you',
      intros,
      () => ben.post('/intros', { personAId: ana.id, personBId: dev.id }),
    ],
    [
      'Finn is a new connection',
      `/messages/${finn.id}`,
      () => finn.post(`/requests/${asked.id}/accept`),
    ],
    ['Ben wrote to you', `/messages/${bens.conversationId}`, () => bens.say('Lunch?')],
  ];
  for (const [sentence, address, cause] of kinds) {
    await openSettings();
    await cause();
    await button(banner, sentence).click();
    await expect(page).toHaveURL(address);
  }

  await bens.say('At one?');
  await expect(text(page.getByRole('log'), 'At one?')).toBeVisible();
  await expect(banner).toBeEmpty();

  await openSettings();
  await expect(page.getByRole('switch')).toHaveCount(kinds.length);
  await page.getByRole('switch', { name: 'New messages' }).click();
  await openSettings();
  await expect(page.getByRole('switch', { name: 'New messages' })).not.toBeChecked();
  const shown = [];
  page.on('request', request => shown.push(/\/api\/members\/([\w-]+)$/.exec(request.url())?.[1]));
  await bens.say('Unannounced');
  await (await community.join('Gus')).post('/requests', { toId: ana.id, message: 'Hi' });
  await expect(banner).toContainText('Gus wants to connect');
  // A notification begins by looking up its sender.
  expect(shown).not.toContain(ben.id);
  await button(banner, 'Dismiss notification').click();
  await expect(banner).toBeEmpty();
});
