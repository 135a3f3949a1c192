import { card } from '../support/journey';
import { button, expect, field, hapticTaps, tab, test, text } from '../support/test';

test('3. A sends B a request and B accepts: both see Message, haptic fires, and the conversation opens empty', async ({
  community,
  open,
}) => {
  const ana = await community.join('Ana', { workingOn: 'Soil sensors' });
  const ben = await community.join('Ben');
  const anaPage = await open(ana, { path: `/members/${ben.id}` });
  const benPage = await open(ben, { path: '/intros' });
  await expect(text(benPage, 'No requests.')).toBeVisible();

  await button(anaPage, 'Ask to connect').click();
  await field(anaPage, 'Your message').fill('Could we compare notes?');
  await button(anaPage, 'Send request').click();

  const request = card(benPage, 'Request from Ana');
  await expect(request).toContainText('Could we compare notes?');
  await expect(request).toContainText('Soil sensors');
  await expect(tab(benPage, 'Intros')).toHaveAccessibleName('Intros, something new');
  expect(await hapticTaps(benPage)).toBe(0);
  await button(request, 'Accept').click();

  await expect(button(request, 'Message')).toBeVisible();
  await expect(tab(benPage, 'Intros')).toHaveAccessibleName('Intros');
  expect(await hapticTaps(benPage)).toBe(1);

  await button(request, 'Message').click();
  await expect(text(benPage, 'You and Ana are connected. Say hello.')).toBeVisible();
  await button(anaPage, 'Message', { exact: true }).click();
  await expect(text(anaPage, 'You and Ben are connected. Say hello.')).toBeVisible();
  await expect(field(anaPage, 'Message')).toHaveValue('');
  await expect(text(anaPage, 'Could we compare notes?')).toHaveCount(0);
});
