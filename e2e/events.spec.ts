import { DAY } from '../backend/src/platform/clock';
import { curatedEvent } from '../backend/test/support/events';
import { fitCamera, passCode } from './support/camera';
import { button, expect, field, hapticTaps, tab, test, text } from './support/test';

test('an RSVP made offline becomes a pass, and a move or cancellation is told', async ({
  community,
  open,
}) => {
  const [host, ana] = [await community.join('Hana Host'), await community.join('Ana Silva')];
  const event = await curatedEvent(community, { hosts: [host], startsIn: DAY });
  await community.connect(ana, host);
  await host.put(`${event.path}/rsvp`);

  const page = await open(ana, { path: '/events' });
  await expect(text(page, '1 connection going')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, event.title).click();
  await expect(button(page, 'Hana Host')).toBeVisible();
  await button(page, 'RSVP').click();
  await expect(text(page, 'Will send when online')).toBeVisible();
  await button(page, 'Show pass').click();
  await expect(text(page, 'once your RSVP is sent')).toBeVisible();
  await page.context().setOffline(false);
  await expect(passCode(page)).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'I can’t go').click();
  await button(page, 'Take back RSVP').click();
  await expect(button(page, 'RSVP', { exact: true })).toBeVisible();
  await expect.poll(() => page.evaluate(() => localStorage.passes)).not.toContain('passToken');

  await page.goto('/events');
  await ana.put(`${event.path}/rsvp`);
  community.advance(1000);
  await event.change({ venue: 'The roof' });
  await expect(text(page, 'has a new time or venue')).toBeVisible();
  await expect(tab(page, 'Events, something new')).toBeVisible();
  await button(page, 'Dismiss').click();
  await expect(text(page, 'has a new time or venue')).toBeHidden();
  await event.change({ status: 'cancelled' });
  await button(page, 'See event').click();
  await expect(text(page, 'This event was cancelled.')).toBeVisible();
  await expect(button(page, 'Show pass')).toBeHidden();
});

test('the door opens by the venue’s clock, and gives no tick without the server', async ({
  community,
  open,
}) => {
  community.freeze('2080-07-01T16:59:00-07:00');
  const [host, ana] = [await community.join('Hana Host'), await community.join('Ana Silva')];
  const event = await curatedEvent(community, {
    hosts: [host],
    startsAt: '2080-07-01T18:00:00-07:00',
    endsAt: '2080-07-01T20:00:00-07:00',
    timeZone: 'America/Los_Angeles',
  });
  await ana.put(`${event.path}/rsvp`);
  const phone = await open(ana, { path: `${event.path}/pass` });
  const pass = await passCode(phone).screenshot();
  await phone.goto(`${event.path}/door`);
  await expect(text(phone, 'Only this event’s hosts')).toBeVisible();

  const door = await open(host, { path: `${event.path}/door`, timezoneId: 'America/New_York' });
  await door.clock.setFixedTime(Date.now());
  await expect(text(door, 'The scanner needs the camera')).toBeVisible();
  await expect(text(door, 'Point the camera')).toHaveCount(0);
  const camera = await fitCamera(door);
  await button(door, 'Try again').click();
  await camera.holdUp(pass);
  await expect(text(door, /Too early.*17:00 Los Angeles time/)).toBeVisible();

  community.advance(60_000);
  await door.route('**/check-ins', async lost => {
    await lost.fetch();
    await lost.abort();
  });
  await button(door, 'Scan again').click();
  await expect(text(door, 'No network')).toBeVisible();
  expect(await hapticTaps(door)).toBe(0);

  await door.unroute('**/check-ins');
  await button(door, 'Try again').click();
  await expect(text(door, 'Checked in', { exact: true })).toBeVisible();
  expect(await hapticTaps(door)).toBe(1);
});

test('someone checked in by name joins the room live, one tap from a request', async ({
  community,
  open,
}) => {
  const [host, ana] = [await community.join('Hana Host'), await community.join('Ana Silva')];
  const brid = await community.join('Bríd Walsh', { needNow: 'A firmware engineer' });
  const event = await curatedEvent(community, { hosts: [host] });
  await brid.put(`${event.path}/rsvp`);
  const pass = await ana.put(`${event.path}/rsvp`);

  const page = await open(ana, { path: `${event.path}/room` });
  await expect(text(page, 'Check in at the door')).toBeVisible();
  await host.post(`${event.path}/check-ins`, pass);
  await expect(button(page, 'Ana Silva')).toBeVisible();

  const door = await open(host, { path: `${event.path}/guests` });
  await field(door, 'Name').fill('brid');
  await expect(text(door, 'Ana Silva')).toBeHidden();
  await button(door, 'Check in Bríd Walsh').click();
  await expect(text(door, 'Checked in', { exact: true })).toBeVisible();
  expect(await hapticTaps(door)).toBe(1);

  await expect(text(page, 'A firmware engineer')).toBeVisible();
  await button(page, 'Quick connect: Bríd Walsh').click();
  await expect(text(page, 'Request sent', { exact: true })).toBeVisible();
  const { request } = (await brid.get(`${event.path}/room`)).items[0];
  await brid.post(`/requests/${request.id}/accept`);
  await expect(text(page, 'Connected', { exact: true })).toBeVisible();
});
