import Toast, { type ToastShowParams } from 'react-native-toast-message';

import { problemOf } from '@core/api/http';
import { speak } from '@core/device/speak';

let standing: ToastShowParams | undefined;

/** Shows the standing toast in the place that is now in front, as when a sheet has closed. */
export function resumeToast() {
  if (standing) Toast.show({ ...standing, onHide: () => (standing = undefined) });
}

function show(message: string, manner: ToastShowParams) {
  standing = { ...manner, text1: message };
  resumeToast();
  speak(message);
}

/** Confirms what was just done, and goes away. */
export function showDone(message: string) {
  show(message, { type: 'done', visibilityTime: 4000 });
}

/** Says what went wrong, and stays until it is dismissed. */
export function showRefusal(message: string) {
  show(message, { type: 'refusal', autoHide: false });
}

export const showFailure = (fault: unknown) => showRefusal(problemOf(fault).message);
