import { expect, it, jest } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { appBecomes, launch, world } from './support/launch';

const USUAL_BRIGHTNESS = 0.3;
const mockPhone = { brightness: USUAL_BRIGHTNESS, settingsOpened: false, lookedAgain: false };

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockPhone.brightness,
  setBrightnessAsync: async level => void (mockPhone.brightness = level),
  restoreSystemBrightnessAsync: async () => void (mockPhone.brightness = 0.3),
}));
jest.mock('expo-camera', () => {
  const lookAgain = async () => void (mockPhone.lookedAgain = true);
  return { useCameraPermissions: () => [{ granted: false }, undefined, lookAgain] };
});
jest.mock('expo-linking', () => ({
  createURL: () => 'intronetwork://',
  openSettings: async () => void (mockPhone.settingsOpened = true),
}));

const brightnessBecomes = level => waitFor(() => expect(mockPhone.brightness).toBe(level));

it('raises the brightness for a pass, and restores it on leaving the app or the pass', async () => {
  await launch(world.rightToLeft, `/events/${world.event.id}/pass`);
  await brightnessBecomes(1);
  await appBecomes('background');
  await brightnessBecomes(USUAL_BRIGHTNESS);
  await appBecomes('active');
  await brightnessBecomes(1);
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await brightnessBecomes(USUAL_BRIGHTNESS);
});

it('explains a denied camera, links to Settings, and looks again on return', async () => {
  await launch(world.me, `/events/${world.event.id}/door`);
  expect(screen.getByText(/The scanner needs the camera/)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));
  await appBecomes('active');
  expect(mockPhone).toMatchObject({ settingsOpened: true, lookedAgain: true });
});
