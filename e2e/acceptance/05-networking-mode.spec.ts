import { MINUTE } from '../../backend/src/platform/clock';
import { button, expect, test, text } from '../support/test';

test('5. Networking Mode set to 1 h is off 61 min later, and "available now" excludes the member', async ({
  community,
  open,
}) => {
  const [ana, ben] = [await community.join('Ana Silva'), await community.join('Ben Okoro')];
  const home = await open(ana);
  await home.clock.install();
  await home.reload();
  const mode = home.getByRole('switch', { name: 'Networking Mode' });

  await mode.click();
  await home.getByRole('radio', { name: '1 hour' }).click();
  await button(home, 'Turn on').click();
  await expect(text(home, 'Networking Mode is on until')).toBeVisible();
  await expect(mode).toBeChecked();
  await expect(mode).toHaveAccessibleDescription(/^(1 h|5\d min) left/);

  const directory = await open(ben, { path: '/directory' });
  const filterAvailable = () => directory.getByRole('checkbox', { name: 'Available now' }).click();
  await filterAvailable();
  await expect(button(directory, /Ana Silva/)).toContainText('Available now');

  // The device clears its own switch, with no word from the server.
  await home.context().setOffline(true);
  community.advance(61 * MINUTE);
  await home.clock.fastForward(61 * MINUTE);
  await expect(mode).not.toBeChecked();

  await directory.reload();
  await expect(text(directory, 'Ana Silva')).toBeVisible();
  await filterAvailable();
  await expect(text(directory, 'Ana Silva')).toBeHidden();
  expect((await ben.get('/members?available=true')).items).toEqual([]);
});
