import {
  type Endpoint,
  type InputOf,
  pathOf,
  type ReplyOf,
} from '@intro-network/contracts/endpoint';
import { type Problem, problem } from '@intro-network/contracts/errors';
import axios, { isCancel } from 'axios';
import { create } from 'zustand';

import { SERVER_ORIGIN } from '@config/server';

import { expireToken, useSession } from '../session/session';

export const UNREACHABLE: Problem = {
  code: 'unavailable',
  message: 'The server cannot be reached. Check your connection and try again.',
};

const SIGNED_OUT: Problem = { code: 'signed_out', message: 'You have signed out.' };

/** A call that the server refused, or never answered. Its message is fit to show. */
export class CallFailure extends Error {
  constructor(readonly problem: Problem) {
    super(problem.message);
  }

  get unreachable() {
    return this.problem.code === 'unavailable';
  }
}

/** Whether the last call or socket got through. */
export const useReach = create(() => ({ reachable: true }));

export function noteReach(reachable: boolean) {
  if (reachable !== useReach.getState().reachable) useReach.setState({ reachable });
}

const http = axios.create({
  baseURL: `${SERVER_ORIGIN}/api`,
  timeout: 30_000,
  validateStatus: null,
});

export interface Call {
  method: Endpoint['method'];
  path: string;
  input: { params?: unknown; query?: unknown; body?: unknown };
}

interface CallOptions {
  idempotencyKey?: string;
  signal?: AbortSignal;
}

export async function send({ method, path, input }: Call, options: CallOptions = {}) {
  const { token, memberId } = useSession.getState();
  const response = await http
    .request<unknown>({
      method,
      url: pathOf({ path }, input.params),
      params: input.query,
      data: method === 'GET' ? undefined : (input.body ?? {}),
      signal: options.signal,
      headers: {
        Authorization: token && `Bearer ${token}`,
        'Idempotency-Key': options.idempotencyKey,
      },
    })
    .catch((fault: unknown) => {
      if (isCancel(fault)) throw fault;
    });

  // A late answer is not the next member's to see.
  if (useSession.getState().memberId !== memberId) throw new CallFailure(SIGNED_OUT);

  // A proxy's error page or a wi-fi sign-in page is not our server's answer, whatever its status.
  if (response && response.status < 300 && typeof response.data === 'object') {
    noteReach(true);
    return response.data;
  }
  const failure = new CallFailure(problem.safeParse(response?.data).data ?? UNREACHABLE);
  noteReach(!failure.unreachable);
  if (failure.problem.code === 'signed_out') expireToken(token);
  throw failure;
}

/** Calls the server now. Writes that can wait go through `queuedWrite` instead. */
export function callApi<E extends Endpoint>(endpoint: E, input: InputOf<E>, options?: CallOptions) {
  const { method, path } = endpoint;
  return send({ method, path, input }, options) as Promise<ReplyOf<E>>;
}

export const problemOf = (fault: unknown): Problem =>
  fault instanceof CallFailure
    ? fault.problem
    : { code: 'server_fault', message: 'Something went wrong. Try again.' };

export const wasUnreachable = (fault: unknown) => fault instanceof CallFailure && fault.unreachable;
