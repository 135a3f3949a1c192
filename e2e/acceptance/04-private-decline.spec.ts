import { joinTrio, sectionOf } from '../../backend/test/support/introductions';
import { card } from '../support/journey';
import { button, expect, field, test, text } from '../support/test';

test('4. C proposes an intro, A accepts, B declines: it is declined, and A is not told that B declined', async ({
  community,
  open,
}) => {
  const { ana, ben, cleo } = await joinTrio(community);
  const cleoPage = await open(cleo, { path: '/intros' });
  const anaPage = await open(ana, { path: '/intros' });
  const benPage = await open(ben, { path: '/intros' });

  await button(cleoPage, 'Make an intro').click();
  await button(cleoPage, /^Ana/).click();
  await expect(text(cleoPage, 'Who should Ana meet?')).toBeVisible();
  await button(cleoPage, /^Ben/).click();
  await field(cleoPage, 'Why they should meet (optional)').fill('You both build sensors.');
  await button(cleoPage, 'Send intro').click();

  const forAna = card(anaPage, 'Intro to Ben');
  await expect(forAna).toContainText('You both build sensors.');
  await button(forAna, 'Accept').click();
  await expect(forAna).toContainText('You accepted');

  await button(card(benPage, 'Intro to Ana'), 'Decline').click();
  await button(benPage, 'Decline intro').click();

  for (const [page, shown] of [
    [anaPage, forAna],
    [cleoPage, card(cleoPage, 'Intro of Ana and Ben')],
  ]) {
    await expect(shown).toContainText('This introduction didn’t go ahead.');
    await expect(text(page, /declin/i)).toHaveCount(0);
  }
  expect(await sectionOf(ana, 'intros')).toMatchObject([{ status: 'declined', myAnswer: null }]);
  expect((await ana.get(`/members/${ben.id}`)).relationship).toBe('none');
});
