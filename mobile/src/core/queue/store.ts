import type { Problem } from '@intro-network/contracts/errors';

import type { Call } from '../api/http';
import { useUnsentMessages } from '../chat/unsent';
import { accountStore } from '../storage/keptStore';

export interface QueuedWrite<Input = Call['input']> extends Omit<Call, 'input'> {
  /** Also its idempotency key. */
  key: string;
  input: Input;
  /** What the member would call it, such as "Your request to Ana". */
  label: string;
  /** What they typed, to give back if it is refused. */
  text?: string;
  /** The record that it edits. */
  record?: string;
  /** The server may already have it, so it can no longer be changed. */
  tried?: boolean;
}

export interface RefusedWrite<Input = Call['input']> extends QueuedWrite<Input> {
  problem: Problem;
}

export const useQueue = accountStore<{ waiting: QueuedWrite[]; refused: RefusedWrite[] }>('queue', {
  waiting: [],
  refused: [],
});

/** How many writes and messages would be lost by signing out now. */
export const useUnsentCount = () =>
  useQueue(({ waiting, refused }) => waiting.length + refused.length) +
  useUnsentMessages(({ unsent }) => unsent.length);

export function discardRefused(key: string) {
  useQueue.setState(({ refused }) => ({ refused: refused.filter(write => write.key !== key) }));
}
