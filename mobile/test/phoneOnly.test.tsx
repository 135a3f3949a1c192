import { spawnSync } from 'node:child_process';

import { afterEach, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Modal, Platform } from 'react-native';

import { confirm } from '@shared/kit/confirm';
import { DateTimeField } from '@shared/kit/DateTimeField';
import { ThemeRoot } from '@shared/kit/ThemeRoot';

import { launch, world } from './support/launch';

let mockKeychainLocked = false;
jest.mock('expo-secure-store', () => {
  let kept = null;
  return {
    getItemAsync: async () => (mockKeychainLocked ? Promise.reject(new Error('Locked.')) : kept),
    setItemAsync: async (_, value) => void (kept = value),
  };
});
const { getItem } = AsyncStorage;
afterEach(() => {
  mockKeychainLocked = false;
  AsyncStorage.getItem = getItem;
});

it('starts, and asks to sign in, when nothing on the device can be read', async () => {
  // The cache's library logs the failure in development.
  console.error.mockImplementation(() => undefined);
  mockKeychainLocked = true;
  AsyncStorage.getItem = () => Promise.reject(new Error('Row too big.'));
  await launch(undefined);
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('reads out what is wrong with a field', async () => {
  await launch(undefined);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  const [error] = await screen.findAllByText(/^Enter /);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    error.props.children,
    { queue: true },
  );
});

it('asks over a sheet without stacking modals, and Back closes only the question', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await launch(world.me, '/invite');
  let agreed;
  await act(async () => void (agreed = confirm({ title: 'Revoke it?', action: 'Revoke' })));
  expect(screen.getByText('Revoke it?')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);

  const [, pressBack] = listen.mock.lastCall;
  await act(async () => expect(pressBack()).toBe(true));
  expect(await agreed).toBe(false);
  expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
});

it('shrinks a list to the space above the keyboard', async () => {
  await launch(world.me, '/directory');
  const room = within(screen.UNSAFE_getByProps({ behavior: 'padding' }));
  expect(await room.findByText(/^Friend /)).toBeOnTheScreen();
});

it.each(['export:embed', `run:${Platform.OS}`])(
  'stops expo %s without a server’s address',
  command => {
    const resolve = `require('./metro.config.cjs').resolver.resolveRequest({ resolveRequest() {} }, 'app')`;
    const bundleFor = EXPO_PUBLIC_SERVER_URL =>
      spawnSync(process.execPath, ['--eval', resolve, command], {
        env: { ...process.env, EXPO_PUBLIC_SERVER_URL },
        encoding: 'utf8',
      });
    expect(bundleFor('').stderr).toContain('Error: A release build needs its server.');
    expect(bundleFor('https://intro.example.org').status).toBe(0);
  },
);

it('takes a time from the picker', async () => {
  const onChange = jest.fn();
  render(<DateTimeField label="Starts" value="2030-07-01T18:00" onChange={onChange} />, {
    wrapper: ThemeRoot,
  });
  fireEvent.press(await screen.findByText('18:00'));
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType('DateTimePicker').props;
  picker.onValueChange({}, new Date(2030, 0, 1, 19, 30));
  expect(onChange).toHaveBeenCalledWith('2030-07-01T19:30');
});
