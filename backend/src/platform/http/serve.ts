import type { Endpoint, ParsedInput, ReplyOf } from '@intro-network/contracts/endpoint';
import { problem } from '@intro-network/contracts/errors';
import { pickBy } from 'es-toolkit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod';

import { type Bearer, identify } from '../bearer';
import { writeOnce } from '../idempotency';
import { notFound } from '../refusal';
import type { Reading, Transactor, Work } from '../work';
import { type PremiumCheck, requireAccess } from './access';
import { refuseMisspelt } from './misspelling';
import { requireShallow } from './nesting';

declare module 'fastify' {
  interface FastifyRequest {
    bearer: Bearer | null;
  }
}

type Caller<E extends Endpoint> = { address: string } & (E['access'] extends 'anyone'
  ? unknown
  : Pick<Bearer, 'viewerId' | 'sessionId'>);

/** A read gets the database; a write gets a transaction. */
type Scope<E extends Endpoint> = (E['method'] extends 'GET' ? Reading : Work) & Caller<E>;
type Answer<E extends Endpoint> = Promise<ReplyOf<E> | Response>;

interface Steps<E extends Endpoint, Prepared> {
  /** Slow work that must not hold a transaction open: hashing, images, another server. */
  prepare?: (scope: Reading & Caller<E>, input: ParsedInput<E>) => Promise<Prepared>;
  run: (scope: Scope<E>, input: ParsedInput<E>, prepared: Prepared) => Answer<E>;
  /** Answers a repeated write afresh, for a reply whose text must not be stored. */
  replay?: (scope: Scope<E>, input: ParsedInput<E>) => Answer<E>;
}

export type Serve = <E extends Endpoint, Prepared = undefined>(
  endpoint: E,
  handler: Steps<E, undefined>['run'] | Steps<E, Prepared>,
) => void;

type AnyStep = (scope: object, input: object, prepared?: unknown) => Promise<unknown>;

interface Wiring extends Pick<Transactor, 'transact'> {
  app: FastifyInstance;
  read: () => Reading;
  isPremium: PremiumCheck;
}

/** Half the usual work for a twentieth more bytes, and too little to hand to another thread. */
const QUICK_COMPRESSION = { zlibOptions: { level: 3 }, syncThreshold: 64 * 1024 };

const tokenOf = ({ headers }: FastifyRequest) =>
  /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];

/** Mounts endpoints: access check, parsing, and for a write its transaction and idempotency key. */
export function createServe({ app, read, transact, isPremium }: Wiring) {
  const endpoints: Endpoint[] = [];
  app.decorateRequest('bearer', null);

  function mount(endpoint: Endpoint, steps: { prepare?: AnyStep; run: AnyStep; replay?: AnyStep }) {
    const { method, path, access, params, query, body } = endpoint;
    const { prepare, run, replay } = steps;
    const status = endpoint.creates ? 201 : 200;
    const bodyShape = body && z.toJSONSchema(body, { io: 'input' });
    endpoints.push(endpoint);

    async function answer(request: FastifyRequest) {
      const { bearer } = request;
      // Node 20 takes several times longer over spreads.
      const asCaller = (scope: Reading) => Object.assign({ address: request.ip }, scope, bearer);
      const input = { params: request.params, query: request.query, body: request.body };
      const prepared = await prepare?.(asCaller(read()), input);
      if (method === 'GET') return run(asCaller(read()), input, prepared);

      const key = request.headers['idempotency-key'];
      return transact(work => {
        const scope = asCaller(work);
        if (!bearer || endpoint.secret || typeof key !== 'string') {
          return run(scope, input, prepared);
        }
        return writeOnce(
          { ...work, viewerId: bearer.viewerId },
          {
            key,
            request: [method, path, input],
            run: () => run(scope, input, prepared),
            replay: replay && (() => replay(scope, input)),
          },
        );
      });
    }

    app.route({
      method,
      url: `/api${path}`,
      bodyLimit: endpoint.maxBytes,
      compress: QUICK_COMPRESSION,
      schema: {
        ...pickBy({ params, querystring: query, body }, Boolean),
        summary: endpoint.summary,
        description: `Access: ${access}.`,
        security: access === 'anyone' ? [] : [{ bearer: [] }],
        response: { [status]: endpoint.reply, default: problem },
      },
      async onRequest(request) {
        if (access !== 'anyone') {
          request.bearer = await identify(read(), tokenOf(request));
          await requireAccess(read(), request.bearer, access, isPremium);
        }
        if (params && !params.safeParse(request.params).success) throw notFound('item');
      },
      preValidation(request, _reply, next) {
        requireShallow(request.body);
        if (query)
          request.query = pickBy(request.query as Record<string, unknown>, value => value !== '');
        if (bodyShape) refuseMisspelt((request.body ??= {}), bodyShape);
        next();
      },
      async handler(request, reply) {
        const result = await answer(request);
        if (result instanceof Response) return result;
        return reply.code(status).header('cache-control', 'no-store').send(result);
      },
    });
  }

  const serve: Serve = (endpoint, handler) =>
    mount(endpoint, (typeof handler === 'function' ? { run: handler } : handler) as never);

  return { serve, endpoints };
}
