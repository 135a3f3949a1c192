import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';

export const tokenVault: StateStorage = {
  getItem: name => getItemAsync(name),
  setItem: (name, value) => setItemAsync(name, value),
  removeItem: name => deleteItemAsync(name),
};
