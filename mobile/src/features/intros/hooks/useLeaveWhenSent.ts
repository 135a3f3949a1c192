import type { Outcome } from '@core/queue/sender';
import { useLeave } from '@core/useLeave';
import { showDone } from '@shared/kit/toasts';

/** Leaves a composer once its write is sent, or waits under the app's offline banner. */
export function useLeaveWhenSent() {
  const leave = useLeave();
  return async (submitted: Promise<Outcome<unknown>>, confirmation: string) => {
    if ((await submitted).sent) showDone(confirmation);
    leave();
  };
}
