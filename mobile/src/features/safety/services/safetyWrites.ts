import { type NewReport, safetyApi } from '@intro-network/contracts/safety';

import { queuedWrite } from '@core/queue/queuedWrite';
import { showDone } from '@shared/kit/toasts';
import { COMMON } from '@shared/wording';

import { WORDS } from '../wording';

const parting = { refresh: ['connection', 'conversation', 'request', 'intro', 'feed'] } as const;

const disconnectWrite = queuedWrite(safetyApi.disconnect, parting);
const blockWrite = queuedWrite(safetyApi.block, parting);
const reportWrite = queuedWrite(safetyApi.report, { refresh: [] });
export const unblockWrite = queuedWrite(safetyApi.unblock, { refresh: ['connection'] });

export interface Subject {
  id: string;
  name?: string;
}

/** Says that it is done only when the server has it. */
async function tell(outcome: Promise<{ sent: boolean }>, done: string) {
  showDone((await outcome).sent ? done : COMMON.willSend);
}

const on = (memberId: string) => ({ params: { memberId } });

export const disconnectFrom = ({ id, name }: Subject) =>
  tell(
    disconnectWrite.submit(on(id), { label: WORDS.disconnecting(name) }),
    WORDS.disconnected(name),
  );

export const blockSubject = ({ id, name }: Subject) =>
  tell(blockWrite.submit(on(id), { label: WORDS.blocking(name) }), WORDS.blocked(name));

export const unblockSubject = ({ id, name }: Required<Subject>) =>
  tell(unblockWrite.submit(on(id), { label: WORDS.unblocking(name) }), WORDS.unblocked(name));

/** The report goes first, since a block would hide the signal that it is about. */
export async function sendReport(body: NewReport, alsoBlock?: Subject) {
  await tell(
    reportWrite.submit({ body }, { label: WORDS.yourReport, text: body.reason }),
    WORDS.reported,
  );
  if (alsoBlock) blockWrite.enqueue(on(alsoBlock.id), { label: WORDS.blocking(alsoBlock.name) });
}
