import type { LiveTopic } from '@intro-network/contracts/live';
import { delay } from 'es-toolkit';

import { refresh } from '../api/cache';
import { type Call, CallFailure, problemOf, send, useReach } from '../api/http';
import { useSession } from '../session/session';
import { type QueuedWrite, useQueue } from './store';

export type Outcome<Reply> = { sent: true; reply: Reply } | { sent: false };

export interface AfterSending {
  refresh: readonly LiveTopic[];
  onSent?: (reply: never, input: never) => void;
  rebase?: (waiting: never, reply: never, sent: never) => Call['input'];
  compare?: (input: never) => void;
}

export const kindOf = ({ method, path }: Omit<Call, 'input'>) => `${method} ${path}`;
export const kinds = new Map<string, AfterSending>();

/** The screens still waiting to hear how their write went, by its key. */
const listeners = new Map<
  string,
  { settle: (outcome: Outcome<unknown>) => void; refuse: (failure: CallFailure) => void }
>();

const RETRY_MS = { first: 1000, longest: 30_000 };
const REFRESH_WAIT_MS = 1500;
const PASSING = ['unavailable', 'too_fast', 'signed_out'];

let sending = false;
let retryIn = RETRY_MS.first;
let retry: ReturnType<typeof setTimeout> | undefined;

const isWaiting = ({ key }: QueuedWrite) =>
  useQueue.getState().waiting.some(write => write.key === key);

function releaseListeners() {
  for (const { settle } of listeners.values()) settle({ sent: false });
  listeners.clear();
}

async function finish(write: QueuedWrite, reply: unknown) {
  const after = kinds.get(kindOf(write));
  after?.onSent?.(reply as never, write.input as never);
  // The write stays visible as pending until the lists show its effect.
  if (after) await Promise.race([refresh(after.refresh), delay(REFRESH_WAIT_MS)]);

  useQueue.setState(queue => {
    queue.waiting = queue.waiting.filter(({ key }) => key !== write.key);
    for (const later of queue.waiting) {
      if (after?.rebase && kindOf(later) === kindOf(write) && later.record === write.record) {
        later.input = after.rebase(later.input as never, reply as never, write.input as never);
      }
    }
  });
  listeners.get(write.key)?.settle({ sent: true, reply });
}

/** A screen that is still waiting shows the refusal and has the text. Otherwise the queue keeps both. */
function setAside(write: QueuedWrite, failure: CallFailure) {
  const listener = listeners.get(write.key);
  useQueue.setState(queue => {
    queue.waiting = queue.waiting.filter(({ key }) => key !== write.key);
    if (!listener) queue.refused.push({ ...write, problem: failure.problem });
  });
  listener?.refuse(failure);
  void refresh(kinds.get(kindOf(write))?.refresh ?? []);
}

/** Returns false when the write must wait for another try. */
async function sendOne(write: QueuedWrite): Promise<boolean> {
  useQueue.setState(({ waiting }) => {
    for (const each of waiting) each.tried ||= each.key === write.key;
  });
  try {
    const reply = await send(write, { idempotencyKey: write.key });
    // Signing out meanwhile has emptied the queue, and the reply is not the next member's to see.
    if (isWaiting(write)) await finish(write, reply);
  } catch (fault) {
    const problem = problemOf(fault);
    if (PASSING.includes(problem.code)) return false;
    if (isWaiting(write)) setAside(write, new CallFailure(problem));
  }
  listeners.get(write.key)?.settle({ sent: false });
  listeners.delete(write.key);
  return true;
}

/** Sends what is waiting, in order, one write at a time. */
export async function sendWaiting() {
  if (sending) return;
  sending = true;
  clearTimeout(retry);
  const next = () => (useSession.getState().token ? useQueue.getState().waiting[0] : undefined);

  for (let write = next(); write; write = next()) {
    if (!(await sendOne(write))) {
      retry = setTimeout(() => void sendWaiting(), retryIn);
      retryIn = Math.min(retryIn * 2, RETRY_MS.longest);
      break;
    }
    retryIn = RETRY_MS.first;
  }
  releaseListeners();
  sending = false;
}

/** Resolves once the write is sent or known to be waiting. Rejects if the server refuses it. */
export function outcomeOf(key: string): Promise<Outcome<unknown>> {
  if (!useReach.getState().reachable) return Promise.resolve({ sent: false });
  listeners.get(key)?.settle({ sent: false });
  return new Promise((settle, refuse) => listeners.set(key, { settle, refuse }));
}

useReach.subscribe(({ reachable }) => (reachable ? void sendWaiting() : releaseListeners()));
