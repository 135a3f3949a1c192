import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, configure, render, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, Linking } from 'react-native';

import { queryClient } from '@core/api/cache';
import { navigator } from '@core/routes';
import { useSession } from '@core/session/session';
import { wipeAccountStores } from '@core/storage/keptStore';

import { App } from '../../src/App';

/** The people and records of the sweep's community, and a visit for each route. */
export const { world, visits } = JSON.parse(process.env.TEST_COMMUNITY);

configure({ asyncUtilTimeout: 60_000 });

const appListeners = new Set();

/** Sends the app to the background, or brings it back. */
export const appBecomes = state =>
  act(async () => {
    for (const listener of appListeners) listener(state);
  });

let complaints;
beforeEach(() => {
  complaints = [];
  // The server answers when it will, so updates outside `act` are expected.
  jest.spyOn(console, 'error').mockImplementation((...words) => {
    if (!/\bact\(/.test(words[0])) complaints.push(words.join(' '));
  });
  const subscription = { remove: () => undefined };
  for (const source of [AccessibilityInfo, Linking]) {
    jest.spyOn(source, 'addEventListener').mockReturnValue(subscription);
  }
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appListeners.add(listener);
    return { remove: () => appListeners.delete(listener) };
  });
});

afterEach(async () => {
  await cleanupAsync();
  queryClient.clear();
  wipeAccountStores();
  await AsyncStorage.clear();
  expect(complaints).toEqual([]);
});

/** Starts the whole app from a link, as `person` or signed out, and waits until it has loaded. */
export async function launch(person, path = '/', renderOptions = {}) {
  await useSession.setState({ token: person?.token ?? null, memberId: person?.id ?? null });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`intronetwork://${path.slice(1)}`);
  render(<App />, renderOptions);
  await waitFor(() => expect([navigator.isReady(), queryClient.isFetching()]).toEqual([true, 0]));
}
