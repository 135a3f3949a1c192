import { meApi } from '@intro-network/contracts/members';
import { SIGNAL_KINDS, type SignalEdits } from '@intro-network/contracts/signals';
import { useMemo } from 'react';

import { queuedWrite } from '@core/queue/queuedWrite';
import { navigator } from '@core/routes';
import { rememberMe, useMe } from '@core/session/me';

import { WORDS } from '../wording';
import { joinEdits, rebaseEdits, withWaitingEdits } from './waitingEdits';

export const EDITOR_DRAFT = 'signals';

const saving = queuedWrite(meApi.editSignals, {
  refresh: ['me'],
  onSent: rememberMe,
  merge: (earlier, later) => ({ body: joinEdits(earlier.body, later.body) }),
  rebase: (waiting, { signals }, sent) => ({ body: rebaseEdits(waiting.body, sent.body, signals) }),
  compare: () => navigator.navigate('SignalEditor'),
});

export function saveSignals(body: SignalEdits) {
  const edits = SIGNAL_KINDS.flatMap(kind => body[kind] ?? []);
  if (edits.length === 0) return;
  const text = edits.flatMap(edit => edit.text ?? []).join('\n');
  saving.enqueue({ body }, { label: WORDS.title, record: 'signals', ...(text && { text }) });
}

/** My signals, with the saves that are still on their way. */
export function useOwnSignals() {
  const { signals } = useMe();
  const pending = saving.usePending();
  return useMemo(() => {
    const waiting = pending.map(({ input }) => input.body);
    return withWaitingEdits(signals, waiting, new Date().toISOString());
  }, [signals, pending]);
}

/** The saves that the server refused because another device had changed the same signal. */
export function useClashingSaves() {
  const refused = saving.useRefused();
  return useMemo(() => refused.filter(({ problem }) => problem.code === 'stale'), [refused]);
}
