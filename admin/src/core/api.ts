import {
  type Endpoint,
  type InputOf,
  pathOf,
  type ReplyOf,
} from '@intro-network/contracts/endpoint';
import type { Problem } from '@intro-network/contracts/errors';
import { omitBy } from 'es-toolkit';

import { token } from './session';

export class ApiError extends Error {
  constructor(readonly problem: Problem) {
    super(problem.message);
  }
}

function unreachable(): never {
  throw new ApiError({
    code: 'unavailable',
    message: 'The server could not be reached. Check your connection and try again.',
  });
}

export async function call<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
): Promise<ReplyOf<E>> {
  const { params, query = {}, body } = input as Record<string, Record<string, string> | undefined>;
  const search = new URLSearchParams(omitBy(query, value => !value) as Record<string, string>);
  const response = await fetch(`/api${pathOf(endpoint, params)}?${search}`, {
    method: endpoint.method,
    headers: { authorization: `Bearer ${token.get()}`, 'content-type': 'application/json' },
    body: body && JSON.stringify(body),
  }).catch(unreachable);

  const reply: unknown = await response.json().catch(unreachable);
  if (response.ok) return reply as ReplyOf<E>;
  const problem = reply as Problem;
  if (problem.code === 'signed_out') token.set('');
  throw new ApiError(problem);
}
