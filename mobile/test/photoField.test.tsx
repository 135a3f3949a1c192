import { expect, it, jest } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { launch, world } from './support/launch';

jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: async () => ({ granted: false }),
  launchImageLibraryAsync: jest.fn(),
}));

it('keeps the initials, and points to Settings, when photos may not be opened', async () => {
  await launch(world.newcomer, '/welcome');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Amara Okafor');
  fireEvent.press(screen.getByRole('button', { name: 'Add a photo' }));

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(screen.getByText('AO', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});
