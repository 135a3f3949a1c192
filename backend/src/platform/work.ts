import type { LiveChange } from '@intro-network/contracts/live';
import { retry } from 'es-toolkit';

import type { Clock } from './clock';
import type { Database, Db } from './database/database';
import type { DomainEvents } from './domainEvents';
import type { Live } from './live';
import { notFound } from './refusal';

/** All that a read needs. */
export interface Reading {
  db: Db;
  now: Date;
}

/** One transaction. Nothing is sent to anyone unless it commits. */
export interface Work extends Reading {
  emit: <Name extends keyof DomainEvents>(name: Name, event: DomainEvents[Name]) => Promise<void>;
  /** Tells these members' open apps, or every open app, what to fetch again. */
  announce: (to: readonly string[] | 'everyone', change: LiveChange) => void;
  /** Closes the chat and live sockets of a member, or of one sign-in. */
  endSockets: Live['endSockets'];
  afterCommit: (effect: () => void) => void;
}

/** A read or a write on behalf of one member. */
export type ReadingAs = Reading & { viewerId: string };
export type WorkAs = Work & { viewerId: string };

type Listener<Name extends keyof DomainEvents> = (
  work: Work,
  event: DomainEvents[Name],
) => Promise<unknown>;

const codeOf = (fault: unknown) => (fault as { cause?: { code?: string } }).cause?.code;
const lostDeadlock = (fault: unknown) => codeOf(fault) === '40P01';

/** A foreign key fails when what a write refers to is deleted while the write is under way. */
function explainDeletion(fault: unknown): never {
  throw codeOf(fault) === '23503' ? notFound('account or item') : fault;
}

export function createTransactor(database: Database, clock: Clock, live: Live) {
  const listeners: { [Name in keyof DomainEvents]?: Listener<Name>[] } = {};

  function on<Name extends keyof DomainEvents>(name: Name, listener: Listener<Name>) {
    Object.assign(listeners, { [name]: [...(listeners[name] ?? []), listener] });
  }

  async function attempt<Result>(job: (work: Work) => Promise<Result>): Promise<Result> {
    const effects: (() => void)[] = [];
    const result = await database.transaction(transaction => {
      const work: Work = {
        db: transaction,
        now: clock(),
        async emit(name, event) {
          for (const listener of listeners[name] ?? []) await listener(work, event);
        },
        announce: (to, change) => effects.push(() => live.announce(to, change)),
        endSockets: whose => effects.push(() => live.endSockets(whose)),
        afterCommit: effect => effects.push(effect),
      };
      return job(work);
    });
    for (const effect of effects) effect();
    return result;
  }

  /** Inside `job`, use only `work.db`: on the embedded database any other handle waits for ever. */
  const transact = <Result>(job: (work: Work) => Promise<Result>) =>
    retry(() => attempt(job), { retries: 3, shouldRetry: lostDeadlock }).catch(explainDeletion);

  return { on, transact };
}

export type Transactor = ReturnType<typeof createTransactor>;
