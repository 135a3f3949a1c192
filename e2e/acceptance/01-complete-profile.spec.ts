import { completeProfile } from '../../backend/test/support/people';
import { button, expect, tab, test } from '../support/test';

test('1. A new member is absent from the Directory until the profile is complete', async ({
  community,
  open,
}) => {
  const newcomer = await community.signUp();
  await newcomer.patch('/me', { name: 'Nadia Haddad', headline: 'Founder' });
  await newcomer.patch('/me/signals', { workingOn: { text: 'Solar dryers' } });

  const page = await open(await community.join('Omar Said'));
  await tab(page, 'Directory').click();
  await expect(button(page, 'Omar Said')).toBeVisible();
  await expect(button(page, 'Nadia Haddad')).toHaveCount(0);

  await completeProfile(newcomer, 'Nadia Haddad');
  await page.reload();
  await expect(button(page, 'Nadia Haddad')).toBeVisible();
});
