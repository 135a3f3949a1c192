import Constants from 'expo-constants';

const devServerHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

/** A build names its server. In development it is the machine that Expo's dev server runs on. */
export const SERVER_ORIGIN =
  process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '') ??
  `http://${devServerHost}:${process.env.EXPO_PUBLIC_SERVER_PORT ?? 3000}`;
