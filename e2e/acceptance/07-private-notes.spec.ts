import { button, expect, field, test, text } from '../support/test';

test('7. A member writes a note about B, and B gets no note from the notes API', async ({
  community,
  open,
}) => {
  const [ana, ben] = [await community.join('Ana Silva'), await community.join('Ben Okoro')];
  const page = await open(ana, { path: `/members/${ben.id}` });

  await button(page, /note/i).click();
  await field(page, 'Discussed').fill('His plan for cold rooms');
  await button(page, 'Save note').click();
  await expect(field(page, 'Discussed')).toBeHidden();
  const { items } = await ana.get('/notes');
  expect(items).toMatchObject([{ subjectUserId: ben.id, discussed: 'His plan for cold rooms' }]);

  expect((await ben.get('/notes')).items).toEqual([]);
  expect((await ben.send('GET', `/notes/${items[0].id}`)).status).toBe(404);
  const bensPhone = await open(ben, { path: `/notes/edit?id=${items[0].id}` });
  await expect(text(bensPhone, 'That note is not here.')).toBeVisible();
});
