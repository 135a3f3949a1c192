import { spawnSync } from 'node:child_process';

import { meApi } from '@intro-network/contracts/members';
import { afterEach, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import axios from 'axios';
import { AccessibilityInfo, BackHandler, Modal, Platform } from 'react-native';

import { SERVER_ORIGIN } from '@config/server';
import { callApi } from '@core/api/http';
import { onLive } from '@core/api/live';
import { expireToken, useSession } from '@core/session/session';
import { beginSession } from '@core/session/signingIn';
import { keepDraft, readDraft } from '@core/storage/drafts';
import { tokenVault } from '@core/storage/tokenVault';
import { confirm } from '@shared/kit/confirm';
import { DateTimeField } from '@shared/kit/DateTimeField';
import { ThemeRoot } from '@shared/kit/ThemeRoot';

import { appBecomes, launch, world } from './support/launch';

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

async function admissionOf({ token }) {
  const headers = { authorization: `Bearer ${token}` };
  const { data: member } = await axios.get(`${SERVER_ORIGIN}/api/me`, { headers });
  return { token, sessionId: null, member };
}

it('starts, and asks to sign in, when nothing on the device can be read', async () => {
  // The cache's library logs the failure in development.
  console.error.mockImplementation(() => undefined);
  mockKeychainLocked = true;
  AsyncStorage.getItem = () => Promise.reject(new Error('Row too big.'));
  await launch(undefined);
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('keeps the token in the keychain alone, and ignores one left by an uninstalled app', async () => {
  const { token, id: memberId } = world.me;
  await useSession.setState({ token, memberId });
  expect(await tokenVault.getItem('session')).toContain(token);
  expect(await AsyncStorage.getItem('session')).not.toContain(token);

  await AsyncStorage.clear();
  expect(await tokenVault.getItem('session')).toBeNull();
});

it('keeps what is unsent when only the keychain cannot be read', async () => {
  keepDraft('note', 'Unsent');
  mockKeychainLocked = true;
  await launch(world.me);
  expect(screen.getByText(/^You were signed out/)).toBeOnTheScreen();

  await act(async () => beginSession(await admissionOf(world.me)));
  expect(readDraft('note')).toBe('Unsent');
});

it('shows the next member nothing of the last, on screen or still on its way', async () => {
  const admission = await admissionOf(world.requested);
  await launch(world.introduced);
  const entry = /^Friend .*Need right now: .*Updated /;
  await screen.findByLabelText(entry);

  const late = callApi(meApi.read, {}).catch(({ problem }) => problem.code);
  await act(async () => beginSession(admission));
  expect(screen.queryByLabelText(entry, { includeHiddenElements: true })).toBeNull();
  expect(await late).toBe('signed_out');
});

it('opens a new socket on another network, and hears the app return after a token ended', async () => {
  const connected = jest.fn();
  const stopListening = onLive('connected', connected);
  await launch(world.me, '/reading');
  await waitFor(() => expect(connected).toHaveBeenCalledTimes(1));
  const [networkBecomes] = NetInfo.addEventListener.mock.lastCall;
  for (const type of ['wifi', 'cellular']) networkBecomes({ isConnected: true, type });
  await waitFor(() => expect(connected).toHaveBeenCalledTimes(2));
  stopListening();

  await appBecomes('background');
  expect(focusManager.isFocused()).toBe(false);
  await act(async () => expireToken(world.me.token));
  expect(focusManager.isFocused()).toBe(true);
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
