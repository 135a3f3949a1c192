import type { Endpoint, InputOf, ReplyOf } from '@intro-network/contracts/endpoint';
import type { LiveTopic } from '@intro-network/contracts/live';
import { randomUUID } from 'expo-crypto';
import { useShallow } from 'zustand/react/shallow';

import { kindOf, kinds, type Outcome, outcomeOf, sendWaiting } from './sender';
import { discardRefused, type QueuedWrite, type RefusedWrite, useQueue } from './store';

interface WriteRules<E extends Endpoint> {
  /** What to read again once it is sent. */
  refresh: readonly LiveTopic[];
  /** Puts the reply where screens read it. It runs after a restart too. */
  onSent?: (reply: ReplyOf<E>, input: InputOf<E>) => void;
  /** Joins two waiting edits of one `record`. Without it they are sent one after the other. */
  merge?: (earlier: InputOf<E>, later: InputOf<E>) => InputOf<E>;
  /** Moves a waiting edit onto the version that an earlier edit of its `record` produced. */
  rebase?: (waiting: InputOf<E>, reply: ReplyOf<E>, sent: InputOf<E>) => InputOf<E>;
  /** Opens the screen on which to choose, when its record changed or went while it waited. */
  compare?: (input: InputOf<E>) => void;
}

type Description = Pick<QueuedWrite, 'label' | 'text' | 'record'>;

/** Declares, once and at the top of a module, a write that waits in the queue while offline. */
export function queuedWrite<E extends Endpoint>(endpoint: E, rules: WriteRules<E>) {
  const { method, path } = endpoint;
  const isMine = (write: QueuedWrite) => kindOf(write) === kindOf(endpoint);
  kinds.set(kindOf(endpoint), rules);

  function add(input: InputOf<E>, description: Description): string {
    const { waiting } = useQueue.getState();
    const { record } = description;
    const last = record ? waiting.findLast(write => write.record === record) : undefined;

    if (rules.merge && last && isMine(last) && !last.tried) {
      const merged = {
        ...last,
        ...description,
        input: rules.merge(last.input as InputOf<E>, input),
      };
      useQueue.setState({ waiting: waiting.map(write => (write === last ? merged : write)) });
      return last.key;
    }
    const key = randomUUID();
    useQueue.setState({ waiting: [...waiting, { key, method, path, input, ...description }] });
    return key;
  }

  return {
    /** Queues it and waits to hear: sent, waiting, or (by rejecting) refused. */
    submit(input: InputOf<E>, description: Description) {
      const outcome = outcomeOf(add(input, description));
      void sendWaiting();
      return outcome as Promise<Outcome<ReplyOf<E>>>;
    },
    /** Queues it and moves on. A refusal turns up in `useRefused` and in the app's banner. */
    enqueue(input: InputOf<E>, description: Description) {
      add(input, description);
      void sendWaiting();
    },
    /** Those not yet sent, oldest first, for showing their effect at once. */
    usePending: () =>
      useQueue(useShallow(({ waiting }) => waiting.filter(isMine))) as QueuedWrite<InputOf<E>>[],
    useRefused: () =>
      useQueue(useShallow(({ refused }) => refused.filter(isMine))) as RefusedWrite<InputOf<E>>[],
  };
}

/** Whether it was refused because its record changed or went while it waited. */
export const wasOvertaken = ({ problem }: Pick<RefusedWrite, 'problem'>) =>
  problem.code === 'stale' || problem.code === 'not_found';

/** The way to choose between texts, for a refused write that trying again would not help. */
export function comparisonOf(write: RefusedWrite) {
  const compare = kinds.get(kindOf(write))?.compare;
  return compare && wasOvertaken(write) ? () => compare(write.input as never) : undefined;
}

/** Queues a refused write again, unchanged. */
export function retryRefused({ method, path, input, label, text, record, key }: RefusedWrite) {
  useQueue.setState(
    ({ waiting }) => void waiting.push({ key, method, path, input, label, text, record }),
  );
  discardRefused(key);
  void sendWaiting();
}
