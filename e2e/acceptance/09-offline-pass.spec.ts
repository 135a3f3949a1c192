import { DAY } from '../../backend/src/platform/clock';
import { curatedEvent } from '../../backend/test/support/events';
import { passCode } from '../support/camera';
import { button, expect, test, text } from '../support/test';

test('9. On an offline device with a cached pass, Event pass shows the QR code', async ({
  community,
  open,
}) => {
  const [host, ana] = [await community.join('Hana Host'), await community.join('Ana Silva')];
  const event = await curatedEvent(community, { hosts: [host], startsIn: 30 * DAY });
  const page = await open(ana, { path: event.path, serviceWorkers: 'allow' });
  await button(page, 'RSVP').click();
  await page.waitForFunction(
    () => localStorage.passes?.includes('passToken') && localStorage.cache?.includes('Ana Silva'),
  );
  await page.evaluate(() => navigator.serviceWorker.ready);

  // A cold start 30 days on, with no server, and the pass never opened before.
  await page.context().setOffline(true);
  await page.clock.setFixedTime(Date.now() + 30 * DAY);
  await page.goto('/events');
  await expect(text(page, 'Offline')).toBeVisible();
  await page.getByRole('radio', { name: 'Going' }).click();
  await button(page, 'Show pass').click();

  await expect(passCode(page)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Ana Silva' })).toBeVisible();
  await expect(text(page, event.title)).toBeVisible();
});
