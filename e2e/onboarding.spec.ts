import sharp from 'sharp';

import { audienceOf, ownCard } from './support/signals';
import { button, expect, field, test, text } from './support/test';

async function chooseFile(page, label, name, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles({ name, mimeType: 'image/jpeg', buffer });
}

/** As a phone held upright stores it: on its side, with the blue sky at the left. */
async function sidewaysPhoto() {
  const plain = (width, background) =>
    sharp({ create: { width, height: 1200, channels: 3, background } });
  return plain(1600, 'red')
    .composite([{ input: await plain(800, 'blue').png().toBuffer(), left: 0, top: 0 }])
    .withExif({ IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

test('a newcomer writes a profile, and loses nothing to a mistake or a restart', async ({
  community,
  open,
}) => {
  const newcomer = await community.signUp();
  const page = await open(newcomer);

  await field(page, 'Name').fill('Bríd Ní Mhaille');
  await field(page, 'Working on').fill('Seaweed packaging');
  await field(page, 'Need right now').fill('A food-safety lab');
  await audienceOf(page, 'Need right now', 'Connections only').click();
  await button(page, 'Finish profile').click();
  await expect(text(page, 'Enter a headline')).toBeVisible();
  await expect(text(page, '“Open to” cannot be empty')).toBeVisible();
  await expect(field(page, 'Headline')).toBeFocused();

  await button(page, 'Reading').click();
  await button(page, 'Back').click();
  await page.reload();
  await expect(field(page, 'Need right now')).toHaveValue('A food-safety lab');
  await expect(audienceOf(page, 'Need right now', 'Connections only')).toBeChecked();
  await field(page, 'Headline').fill('Marine biologist');
  await field(page, 'Open to').fill('Talking about kelp');

  await page.context().setOffline(true);
  await button(page, 'Finish profile').click();
  await expect(text(page, 'The server cannot be reached')).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Finish profile').click();

  await expect(ownCard(page)).toContainText('Seaweed packaging');
  expect(await newcomer.get('/me')).toMatchObject({
    name: 'Bríd Ní Mhaille',
    profileComplete: true,
    photoUrl: null,
    signals: { needNow: { audience: 'connections' }, openTo: { audience: 'members' } },
  });
});

test('a photo is made small and upright on the device, and can be removed', async ({
  community,
  open,
}) => {
  const newcomer = await community.signUp();
  const page = await open(newcomer);
  const photo = page.getByRole('group', { name: 'Your photo' }).locator('img');

  await chooseFile(page, 'Add a photo', 'notes.jpg', Buffer.from('not a photo'));
  await expect(text(page, 'could not be read as a photo')).toBeVisible();

  const upload = page.waitForRequest('**/api/me/photo');
  await chooseFile(page, 'Add a photo', 'me.jpg', await sidewaysPhoto());
  const sent = sharp(Buffer.from((await upload).postDataJSON().image, 'base64'));
  const { width, height, exif } = await sent.metadata();
  expect([width, height, exif]).toEqual([512, 512, undefined]);
  const [red, , blue] = await sent
    .extract({ left: 480, top: 30, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(blue).toBeGreaterThan(red);

  await expect.poll(async () => (await newcomer.get('/me')).photoUrl).not.toBeNull();
  await page.reload();
  await expect(photo).toHaveJSProperty('naturalWidth', 512);

  await button(page, 'Remove photo').click();
  await expect(photo).toHaveCount(0);
  await expect.poll(async () => (await newcomer.get('/me')).photoUrl).toBeNull();

  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(field(page, 'Name')).toHaveCount(0);
  await expect.poll(async () => (await newcomer.send('GET', '/me')).status).toBe(401);
});
