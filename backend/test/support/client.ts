import { deepStrictEqual } from 'node:assert';

import { problem } from '@intro-network/contracts/errors';

function findEndpoint(endpoints, method, path) {
  const fits = endpoint =>
    endpoint.method === method &&
    new RegExp(`^${endpoint.path.replace(/:\w+/g, '[^/]+')}(\\?|$)`).test(path);
  // As in the router, a fixed segment wins over a parameter.
  return endpoints.filter(fits).sort((a, b) => a.path.includes(':') - b.path.includes(':'))[0];
}

/**
 * Calls the API over HTTP. Every JSON reply is held against its contract, extra fields included.
 * `send` returns `{ status, body }`; `get`, `post` and the rest return the body and throw on a refusal.
 */
export function httpCaller(community, token) {
  async function send(method, path, body, headers = {}) {
    const response = await fetch(`${community.origin}/api${path}`, {
      method,
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const { status, ok } = response;
    if (!response.headers.get('content-type')?.includes('json')) {
      return { status, body: Buffer.from(await response.arrayBuffer()), headers: response.headers };
    }
    const reply = await response.json();
    const schema = ok ? findEndpoint(community.endpoints ?? [], method, path)?.reply : problem;
    if (schema) deepStrictEqual(reply, schema.parse(reply));
    return { status, body: reply };
  }

  const succeed = method => async (path, body, headers) => {
    const answer = await send(method, path, body, headers);
    if (answer.status < 300) return answer.body;
    throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
  };

  return {
    token,
    send,
    get: succeed('GET'),
    post: succeed('POST'),
    put: succeed('PUT'),
    patch: succeed('PATCH'),
    delete: succeed('DELETE'),
  };
}
