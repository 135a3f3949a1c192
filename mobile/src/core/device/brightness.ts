import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { AppState, Platform } from 'react-native';

let before: number | undefined;
let changing = Promise.resolve();

async function apply(bright: boolean) {
  if (bright) {
    before ??= await getBrightnessAsync();
    return setBrightnessAsync(1);
  }
  const level = before;
  before = undefined;
  if (level === undefined) return;
  // Android goes back to the system's setting, which may be automatic.
  await (Platform.OS === 'android' ? restoreSystemBrightnessAsync() : setBrightnessAsync(level));
}

/** One change at a time, so that full brightness is never mistaken for the level to go back to. */
function change(bright: boolean) {
  changing = changing.then(() => apply(bright)).catch(() => undefined);
}

/** Holds the screen at full brightness while the app is in front. Returns what lets it go. */
export function holdBright(): () => void {
  change(true);
  const watch = AppState.addEventListener('change', state => change(state === 'active'));
  return () => {
    watch.remove();
    change(false);
  };
}
