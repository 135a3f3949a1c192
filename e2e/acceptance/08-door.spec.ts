import { curatedEvent } from '../../backend/test/support/events';
import { fitCamera, passCode } from '../support/camera';
import { button, expect, hapticTaps, test, text } from '../support/test';

test('8. Going to a Host event, the host scans the pass: a tick, a haptic, and "In the room" lists the attendee. Scanning again gives "Already checked in"', async ({
  community,
  open,
}) => {
  const [host, ana] = [await community.join('Hana Host'), await community.join('Ana Silva')];
  const event = await curatedEvent(community, { hosts: [host] });

  const phone = await open(ana, { path: '/events', colorScheme: 'dark' });
  await button(phone, event.title).click();
  await button(phone, 'RSVP').click();
  await expect.poll(() => hapticTaps(phone)).toBe(1);
  await button(phone, 'Show pass', { exact: true }).click();
  const pass = await passCode(phone).screenshot();

  const door = await open(host, { path: event.path });
  const scannedAt = Date.now();
  await door.clock.setFixedTime(scannedAt);
  const camera = await fitCamera(door);
  await button(door, 'Scan passes').click();
  await camera.holdUp(pass);
  await expect(text(door, 'Checked in', { exact: true })).toBeVisible();
  await expect(text(door, 'Ana Silva')).toBeVisible();

  // The camera reports the same code 30 times, and then the pass is put away.
  await camera.read(30);
  await camera.holdUp(null);
  await camera.read(3);
  await expect(text(door, 'Checked in', { exact: true })).toBeVisible();
  expect(await hapticTaps(door)).toBe(1);

  await expect.poll(() => hapticTaps(phone)).toBe(2);
  await button(phone, 'Who’s in the room').click();
  await expect(phone.getByRole('heading', { name: 'In the room' })).toBeVisible();
  await expect(button(phone, 'Ana Silva')).toBeVisible();

  await door.clock.setFixedTime(scannedAt + 10_000);
  await camera.holdUp(pass);
  await expect(text(door, 'Already checked in')).toBeVisible();
  await expect(text(door, 'Ana Silva, at')).toBeVisible();
  expect(await hapticTaps(door)).toBe(1);
});
