import { TEXT_LIMITS } from '@intro-network/contracts/limits';
import type { Draft, RoughSignal } from '@intro-network/contracts/premium';
import { type SignalSet, visibleSignals } from '@intro-network/contracts/signals';
import { countCharacters } from '@intro-network/contracts/text';
import { mapValues } from 'es-toolkit';

import { requireCard } from '../../members/cards';
import type { Platform } from '../../platform/platform';
import { fieldRefusal, Refusal, SetupError } from '../../platform/refusal';
import type { ReadingAs } from '../../platform/work';
import { spendDraft } from './allowance';
import { builtInDrafter } from './builtInDrafter';
import type { Drafter } from './drafter';
import { fitTo, greetingFor } from './fitting';
import { createModelDrafter } from './modelDrafter';

type Wiring = Pick<Platform, 'settings' | 'log'>;

function chooseDrafter({ settings, log }: Wiring): Drafter {
  const { AI_BASE_URL: baseUrl, AI_MODEL: model, AI_TIMEOUT_SECONDS: seconds } = settings;
  if (baseUrl && model) return createModelDrafter({ baseUrl, model, seconds }, log);
  if (baseUrl ?? model) throw new SetupError('Set both AI_BASE_URL and AI_MODEL, or neither.');
  return builtInDrafter;
}

const textsOf = (signals: SignalSet, close: boolean) =>
  mapValues(visibleSignals(signals, close), signal => signal?.text);

function fitted(written: string, limit: number): string {
  const text = fitTo(written, limit);
  if (text) return text;
  throw new Refusal('no_draft', 'No wording came back that fits. Try again, or write your own.');
}

export function createDrafting(wiring: Wiring) {
  const drafter = chooseDrafter(wiring);

  /** The drafter gets my signals that the recipient may see, and their public ones. No names. */
  async function draftMessage(reading: ReadingAs, memberId: string): Promise<Draft> {
    if (memberId === reading.viewerId) {
      throw fieldRefusal('invalid', 'memberId', 'Choose another member to write to.');
    }
    const recipient = await requireCard(reading, memberId);
    const sender = await requireCard(reading, reading.viewerId);
    const { connected } = recipient;
    const greeting = greetingFor(recipient.name);
    const fieldLimit = connected ? TEXT_LIMITS.message : TEXT_LIMITS.requestMessage;
    const limit = fieldLimit - countCharacters(greeting) - 1;

    const spent = await spendDraft(reading, async () => {
      const body = await drafter.message({
        purpose: connected ? 'firstMessage' : 'request',
        mine: textsOf(sender.signals, connected),
        theirs: textsOf(recipient.signals, false),
        limit,
      });
      return `${greeting} ${fitted(body, limit)}`;
    });
    return { ...spent, drafter: drafter.kind };
  }

  async function refineSignal(reading: ReadingAs, rough: RoughSignal): Promise<Draft> {
    const limit = TEXT_LIMITS.signal;
    const spent = await spendDraft(reading, async () =>
      fitted(await drafter.refine({ ...rough, limit }), limit),
    );
    return { ...spent, drafter: drafter.kind };
  }

  return { kind: drafter.kind, draftMessage, refineSignal };
}
