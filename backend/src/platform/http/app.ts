import { isUtf8 } from 'node:buffer';

import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  LogController,
} from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import type { Redis } from 'ioredis';

import packageInfo from '../../../../package.json' with { type: 'json' };
import { MINUTE } from '../clock';
import { Refusal } from '../refusal';
import { dropLingeringOnClose } from './lingering';
import { problemFor } from './problems';

const BODY_BYTES = 512 * 1024;
/** Fastify would wait for ever for a request that stops halfway. */
const UPLOAD_MS = 5 * MINUTE;

/** A venue's 500 people share one address, so signed-in callers are counted one by one. */
const PER_MINUTE = { read: 30_000, write: 1200 };
const ANONYMOUS_PER_MINUTE = { read: 30_000, write: 3000 };

const kindOf = (method: string) => (method === 'GET' || method === 'HEAD' ? 'read' : 'write');

function sendProblem(fault: unknown, _request: unknown, reply: FastifyReply) {
  const { status, problem } = problemFor(fault, reply.log);
  void reply.code(status).send(problem);
}

interface Surroundings {
  /** The proxies whose X-Forwarded-For is believed. */
  trustProxy?: string[];
  /** Where instances count requests together. */
  redis?: Redis;
}

/** Fastify with what every route shares: limits, headers, the error shape and OpenAPI. */
export async function createApp(
  log: FastifyBaseLogger,
  { trustProxy, redis }: Surroundings,
): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: log.level !== 'debug' }),
    bodyLimit: BODY_BYTES,
    requestTimeout: UPLOAD_MS,
    trustProxy,
    // Fastify's own answer while closing is not in our error shape.
    return503OnClosing: false,
    frameworkErrors: sendProblem,
  });
  dropLingeringOnClose(app);
  app.setErrorHandler(sendProblem);
  app.setValidatorCompiler(validatorCompiler);
  // Replies are typed by their contracts, and the tests check each one against its schema.
  app.setSerializerCompiler(() => reply => JSON.stringify(reply));

  app.removeContentTypeParser('text/plain');
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, bytes, done) => {
      if (bytes.length === 0) done(null);
      else if (isUtf8(bytes)) void parseJson(request, bytes.toString(), done);
      else done(new Refusal('invalid', 'Send the body as UTF-8.'));
    },
  );

  // Helmet's Fastify plugin would read these options again for every request.
  const secure = helmet({
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        // A server on the local network has no TLS.
        upgradeInsecureRequests: null,
      },
    },
  });
  app.addHook('onRequest', (request, reply, next) => secure(request.raw, reply.raw, () => next()));
  await app.register(rateLimit, {
    redis,
    hook: 'preParsing',
    timeWindow: '1 minute',
    keyGenerator: ({ method, bearer, ip }) => `${kindOf(method)}:${bearer?.viewerId ?? ip}`,
    max: ({ method, bearer }) => (bearer ? PER_MINUTE : ANONYMOUS_PER_MINUTE)[kindOf(method)],
    errorResponseBuilder: () => new Refusal('too_fast', 'Too many requests. Wait a minute.'),
  });
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Intro Network', version: packageInfo.version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/api/openapi.json', { schema: { hide: true } }, () => app.swagger());
  return app;
}
