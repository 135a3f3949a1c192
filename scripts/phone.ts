// Runs the server on the local network, and Expo's dev server with its QR code. The app finds the
// server on the machine that its code came from.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

import type * as LanNetwork from 'lan-network';

// Expo finds its own address with this package, which can only be required.
const { lanNetwork } = createRequire(import.meta.url)('lan-network') as typeof LanNetwork;

const { PORT = '3000', REACT_NATIVE_PACKAGER_HOSTNAME: given } = process.env;
const address = given ?? (await lanNetwork()).address;

const env = {
  HOST: '0.0.0.0',
  PORT,
  // Invite and reset links must name an address that a phone can reach.
  PUBLIC_URL: `http://${address}:${PORT}`,
  BILLING: 'sandbox',
  ...process.env,
};
const server = spawn(process.execPath, ['backend/dist/cli.mjs', ...process.argv.slice(2)], {
  env,
  stdio: ['ignore', 'inherit', 'inherit'],
});
const expo = spawn(process.execPath, ['../node_modules/expo/bin/cli', 'start', '--lan'], {
  cwd: 'mobile',
  env: {
    ...process.env,
    REACT_NATIVE_PACKAGER_HOSTNAME: address,
    EXPO_PUBLIC_SERVER_PORT: PORT,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  },
  stdio: 'inherit',
});

function stop(code: number | null) {
  process.exitCode ??= code ?? 0;
  server.kill();
  expo.kill();
}
server.on('exit', stop);
expo.on('exit', stop);
process.on('SIGTERM', () => stop(0));
