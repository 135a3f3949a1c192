import { noop } from 'es-toolkit';

/** Browsers offer service workers only on HTTPS and localhost. Without one, starting needs the server. */
export function keepShellOffline() {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker.register('/sw.js').catch(noop);
}
