import type { SectionItem } from '@intro-network/contracts/intros';

import { hapticTap } from '@core/device/haptics';
import { confirm, type Question } from '@shared/kit/confirm';
import { showDone } from '@shared/kit/toasts';

import { ANSWERS } from '../wording';
import { counterpartOf, subjectOf } from './items';
import { introWrites, requestWrites } from './writes';

type Ending = 'decline' | 'withdraw';

function submit(item: SectionItem, move: 'accept' | Ending) {
  const write = (item.kind === 'request' ? requestWrites : introWrites)[move];
  const { id } = item;
  return write.submit(
    { params: { id } },
    { label: ANSWERS.yourAnswer(subjectOf(item)), record: id },
  );
}

/** Accepts a request or an intro. Resolves to whether that connected us. */
export async function acceptItem(item: SectionItem): Promise<boolean> {
  const outcome = await submit(item, 'accept');
  hapticTap();
  if (!outcome.sent) return false;
  const connected = outcome.reply.conversationId !== null;
  showDone(connected ? ANSWERS.connectedWith(counterpartOf(item)) : ANSWERS.accepted);
  return connected;
}

function questionFor(item: SectionItem, ending: Ending): Question {
  if (item.kind === 'request') {
    return (ending === 'decline' ? ANSWERS.declineRequest : ANSWERS.withdrawRequest)(item.member);
  }
  if (ending === 'withdraw') return ANSWERS.withdrawIntro;
  return item.role === 'introducer'
    ? ANSWERS.declineAsk(item.personA, item.personB)
    : ANSWERS.declineIntro(counterpartOf(item));
}

/** Declines or withdraws, after asking: neither can be undone. */
export async function endItem(item: SectionItem, ending: Ending) {
  if (!(await confirm({ ...questionFor(item, ending), danger: true }))) return;
  const { sent } = await submit(item, ending);
  if (sent) showDone(ending === 'decline' ? ANSWERS.declined : ANSWERS.withdrawn);
}
