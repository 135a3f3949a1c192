import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';

const withoutToken = (json: string) =>
  JSON.stringify(JSON.parse(json), (key, value: unknown) => (key === 'token' ? null : value));

/**
 * The session is in the keychain, and again without its token beside the account's data. The token
 * counts only while the two agree. So one that iOS kept through an uninstall signs nobody in, and a
 * keychain that cannot be read only pauses the queue, as an expired token does.
 */
export const tokenVault: StateStorage = {
  async getItem(name) {
    const [whole, plain] = await Promise.all([
      getItemAsync(name).catch(() => null),
      AsyncStorage.getItem(name),
    ]);
    return whole && withoutToken(whole) === plain ? whole : plain;
  },
  setItem: (name, json) =>
    Promise.all([setItemAsync(name, json), AsyncStorage.setItem(name, withoutToken(json))]),
  removeItem: name => Promise.all([deleteItemAsync(name), AsyncStorage.removeItem(name)]),
};
