import { expect, it, jest } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';

import { navigator } from '@core/routes';
import { ScreenFrame } from '@shared/kit/Screen';

import { launch, visits, world } from './support/launch';

/** A browser shows text that stands outside a Text. A phone throws. */
const bareText = ({ type, children }) =>
  type === 'Text'
    ? []
    : (children ?? []).flatMap(child => (typeof child === 'string' ? [child] : bareText(child)));

it.each(visits)('$name opens from a link', async ({ name, path, person }) => {
  await launch(person, path);
  expect(navigator.getCurrentRoute().name).toBe(name.split(':')[0]);
  await waitFor(() => expect(screen.queryAllByRole('progressbar')).toHaveLength(0));
  expect((await screen.findAllByRole('heading')).length).toBeGreaterThan(0);
  expect([screen.toJSON()].flat().flatMap(bareText)).toEqual([]);
});

it.each([
  ['/directory', 'Search names and signals', 'me'],
  ['/intros/new', 'Search your connections', 'me'],
  ['/notes', 'Search notes', 'me'],
  ['/signals', 'Need right now', 'me'],
  ['/welcome', 'Name', 'newcomer'],
])('a key at %s redraws its field and not the screen', async (path, label, person) => {
  await launch(world[person], path);
  const field = (await screen.findAllByLabelText(label)).find(({ type }) => type === 'TextInput');
  const screens = () => screen.UNSAFE_getAllByType(ScreenFrame).map(({ props }) => props);
  fireEvent.changeText(field, 'A');
  const before = screens();

  fireEvent.changeText(field, 'Am');
  expect(field).toHaveDisplayValue('Am');
  expect(screens().filter(drawn => !before.includes(drawn))).toHaveLength(0);
});

it('follows the system’s text size and bold text', async () => {
  const window = Dimensions.get('window');
  Dimensions.set({ window: { ...window, fontScale: 3.57 } });
  jest.spyOn(AccessibilityInfo, 'isBoldTextEnabled').mockResolvedValueOnce(true);
  await launch(null, '/reading');

  expect(screen.getByText(/^A firmware engineer/)).toHaveStyle({
    fontSize: 68,
    fontFamily: 'inter600',
  });
  expect(screen.getByRole('heading', { name: 'Reading' })).toHaveStyle({ fontSize: 60 });
});
