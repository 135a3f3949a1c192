import Toast from 'react-native-toast-message';

import { problemOf } from '@core/api/http';
import { speak } from '@core/device/speak';

/** Confirms what was just done, and goes away. */
export function showDone(message: string) {
  Toast.show({ type: 'done', text1: message, visibilityTime: 4000 });
  speak(message);
}

/** Says what went wrong, and stays until it is dismissed. */
export function showRefusal(message: string) {
  Toast.show({ type: 'refusal', text1: message, autoHide: false });
  speak(message);
}

export const showFailure = (fault: unknown) => showRefusal(problemOf(fault).message);
