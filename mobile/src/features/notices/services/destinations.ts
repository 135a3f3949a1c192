import type { PushNotice } from '@core/push/push';
import { navigator, openTab } from '@core/routes';

const leadsToThread = ({ kind }: PushNotice) => kind === 'message' || kind === 'connection';

/** A thread's route takes either id, and it may be open under either. */
function isItsThreadOpen({ id, memberId }: PushNotice) {
  const { name, params } = navigator.getCurrentRoute() ?? {};
  const shown = name === 'Thread' && (params as { id: string }).id;
  return shown === id || shown === memberId;
}

export function openDestination(notice: PushNotice) {
  if (leadsToThread(notice)) navigator.navigate('Thread', { id: notice.id });
  else openTab('Intros');
}

/** Whether the screen in front already shows what the notice would say. */
export function isInSight(notice: PushNotice): boolean {
  const screen: string | undefined = navigator.getCurrentRoute()?.name;
  if (!leadsToThread(notice)) return screen === 'Intros';
  return screen === 'Messages' || isItsThreadOpen(notice);
}
