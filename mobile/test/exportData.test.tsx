import { expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { endSession } from '@core/session/signingIn';

import { launch, world } from './support/launch';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

it('hands my data to the share sheet as a JSON file, as often as I ask, until I sign out', async () => {
  await launch(world.me, '/settings/export');
  for (const times of [1, 2]) {
    fireEvent.press(await screen.findByRole('button', { name: 'Save my data', busy: false }));
    await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(times));
  }

  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect(mimeType).toBe('application/json');
  expect(JSON.parse(await new File(uri).text()).profile.id).toBe(world.me.id);

  await act(async () => endSession());
  expect(new File(uri).exists).toBe(false);
});
