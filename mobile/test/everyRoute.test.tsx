import { expect, it, jest } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';

import { navigator } from '@core/routes';

import { launch, visits } from './support/launch';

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
