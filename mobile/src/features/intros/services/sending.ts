import type { Outcome } from '@core/queue/sender';
import { leaveScreen } from '@core/routes';
import { showDone } from '@shared/kit/toasts';

/** Leaves a composer once its write is sent, or waits under the app's offline banner. */
export async function leaveWhenSent(submitted: Promise<Outcome<unknown>>, confirmation: string) {
  if ((await submitted).sent) showDone(confirmation);
  leaveScreen();
}
