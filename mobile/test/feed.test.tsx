import { expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

import { navigator } from '@core/routes';

import { launch, world } from './support/launch';

it('gives a screen reader each entry as one item, with its buttons as actions', async () => {
  await launch(world.introduced);
  const entry = await screen.findByLabelText(/^Friend .*Available now.*Need right now: .*Updated /);
  const { accessible, accessibilityActions } = entry.props;
  expect(accessible).toBe(true);
  expect(accessibilityActions.map(({ label }) => label)).toEqual([
    'Open profile',
    'I know someone',
    'I can help',
    'More',
  ]);

  const nativeEvent = { actionName: accessibilityActions[1].name };
  fireEvent(entry, 'accessibilityAction', { nativeEvent });
  expect(navigator.getCurrentRoute()).toMatchObject({
    name: 'MakeIntro',
    params: { personId: world.friend.id, signal: 'needNow' },
  });
});
