import {
  type Endpoint,
  type InputOf,
  pathOf,
  type ReplyOf,
} from '@intro-network/contracts/endpoint';
import type { Problem } from '@intro-network/contracts/errors';
import { omitBy } from 'es-toolkit';

import { token } from './session';

function unreachable(): never {
  throw new Error('The server could not be reached. Check your connection and try again.');
}

/** Calls an endpoint. What it throws has a message that is fit to show. */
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
  throw new Error(problem.message);
}
