import { expect, it, jest } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { launch, world } from './support/launch';

it('hands an invite’s note and link to the system share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await launch(world.me, '/invite');

  fireEvent.press(await screen.findByRole('button', { name: /^Share link/ }));
  await waitFor(() => expect(share).toHaveBeenCalledTimes(1));
  const [{ message }] = share.mock.calls[0];
  expect(message).toMatch(/^Wolfeschlegel.*\n\nMaximiliana .* vouches for you/);
  expect(message.split('\n').at(-1)).toBe(world.invite.link);
});

it('dims behind the status bar for as long as the sheet is open', async () => {
  const shade = () => screen.queryByTestId('margin-shade', { includeHiddenElements: true });
  await launch(world.me, '/invite');
  const close = await screen.findByRole('button', { name: 'Close' });
  expect(shade()).not.toBeNull();

  fireEvent.press(close);
  await waitFor(() => expect(shade()).toBeNull());
});
