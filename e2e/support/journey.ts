import { PASSWORD } from '../../backend/test/support/people';
import { FINGERS } from './hands';
import { button, expect, field, hapticTaps, tab, text } from './test';

const PEOPLE = {
  'Ana Reyes': ['Founder', 'Soil sensors', 'A firmware engineer', 'Talking about farms'],
  'Ben Osei': ['Engineer', 'A LoRa board', 'A first customer', 'Firmware work'],
  'Cleo Park': ['Investor', 'A seed fund', 'Hardware founders', 'Making intros'],
};
const PROFILE_FIELDS = ['Headline', 'Working on', 'Need right now', 'Open to'];

/** The card of a request or an intro, by its accessible name. */
export const card = (within, name) => within.getByRole('group', { name });

/**
 * The product's whole job, through its screens alone: three people sign up, two connect with the
 * third, one asks her for an intro, and the two introduced chat. `device` is passed to `open`.
 */
export async function playJourney(open, { hands: { press, type } = FINGERS, device } = {}) {
  const goTo = (page, name) => press(tab(page, name));
  const back = page => press(button(page, 'Back', { exact: true }));

  async function signUp(name) {
    const page = await open(null, device);
    await press(button(page, 'Create an account'));
    await expect(button(page, 'Create account')).toBeVisible();
    await type(field(page, 'E-mail address'), `${name.split(' ')[0]}@example.com`);
    await type(field(page, 'Password'), PASSWORD);
    await press(button(page, 'Create account'));

    await type(field(page, 'Name'), name);
    for (const [at, label] of PROFILE_FIELDS.entries())
      await type(field(page, label), PEOPLE[name][at]);
    await press(button(page, 'Finish profile'));
    await expect(tab(page, 'Home')).toBeVisible();
    return page;
  }

  async function openProfile(page, name) {
    await goTo(page, 'Directory');
    const search = field(page, 'Search names and signals');
    if (await search.inputValue()) await press(button(page, 'Clear search'));
    await type(search, name);
    await press(button(page, name));
  }

  const ana = await signUp('Ana Reyes');
  const ben = await signUp('Ben Osei');
  const cleo = await signUp('Cleo Park');

  for (const [page, name] of [
    [ana, 'Ana Reyes'],
    [ben, 'Ben Osei'],
  ]) {
    await openProfile(page, 'Cleo Park');
    await press(button(page, 'Ask to connect'));
    await type(field(page, 'Your message'), 'We met at the hardware meetup.');
    await press(button(page, 'Send request'));
    await expect(button(page, 'See my request')).toBeVisible();

    const request = card(cleo, `Request from ${name}`);
    await press(button(request, 'Asked to connect'));
    await press(button(request, 'Accept'));
    await expect(button(page, 'Introduce to…')).toBeVisible();
    await back(page);
  }

  const note = 'I need firmware help, and Ben has shipped LoRa.';
  await openProfile(ana, 'Ben Osei');
  await press(button(ana, 'Ask Cleo Park to introduce'));
  await type(field(ana, 'Your note'), note);
  await press(button(ana, 'Ask Cleo Park', { exact: true }));
  await expect(button(ana, 'See my ask')).toBeVisible();
  await back(ana);

  await goTo(cleo, 'Intros');
  await press(button(card(cleo, 'Intro of Ana Reyes and Ben Osei'), 'Make the intro'));
  await press(button(cleo, 'Use Ana Reyes’s note'));
  await press(button(cleo, 'Send intro'));

  await goTo(ben, 'Intros');
  const forBen = card(ben, 'Intro to Ana Reyes');
  await expect(forBen).toContainText(`Cleo Park wroteAna Reyes says: “${note}”`);
  await expect(forBen).toContainText('Soil sensors');
  await press(button(forBen, 'Accept'));
  await expect(forBen).toContainText('You accepted');

  await goTo(ana, 'Intros');
  await press(button(card(ana, 'Intro to Ben Osei'), 'Accept'));
  await press(button(card(ana, 'Intro to Ben Osei'), 'Message'));
  await expect(text(ana, 'Introduced by Cleo Park')).toBeVisible();
  expect(await hapticTaps(ana)).toBe(1);
  await expect(card(cleo, 'Intro of Ana Reyes and Ben Osei')).toContainText('They are connected');

  await press(button(forBen, 'Message'));
  for (const [sender, reader, words] of [
    [ana, ben, 'Hello Ben. Are you free on Friday?'],
    [ben, ana, 'Friday suits me.'],
  ]) {
    await type(field(sender, 'Message'), words);
    await press(button(sender, 'Send', { exact: true }));
    await expect(text(reader, words, { exact: true })).toBeVisible();
  }
}
