import { expect, it, jest } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { launch, world } from './support/launch';

jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: async () => ({ granted: false }),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

it('without the permission, iOS points to Settings and Android still opens its picker', async () => {
  await launch(world.newcomer, '/welcome');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Amara Okafor');
  fireEvent.press(screen.getByRole('button', { name: 'Add a photo' }));

  if (Platform.OS === 'android') {
    await waitFor(() => expect(launchImageLibraryAsync).toHaveBeenCalled());
  } else {
    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    expect(launchImageLibraryAsync).not.toHaveBeenCalled();
  }
  expect(screen.getByText('AO', { includeHiddenElements: true })).toBeOnTheScreen();
});
