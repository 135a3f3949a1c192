import { DrizzleQueryError } from 'drizzle-orm';
import { type Logger, pino } from 'pino';

/** A failed query's message holds its parameters, which are members' words, so it is left out. */
function describeFault(fault: unknown) {
  if (!(fault instanceof Error)) return { type: typeof fault };
  const frames = fault.stack?.split('\n').filter(line => line.startsWith('    at '));
  if (!(fault instanceof DrizzleQueryError)) {
    return { type: fault.name, message: fault.message, frames };
  }
  const { code, constraint } = (fault.cause ?? {}) as { code?: string; constraint?: string };
  return { type: 'QueryFailure', code, constraint, query: fault.query, frames };
}

/** JSON lines on standard error. Requests appear by route, never by URL, header or body. */
export function createLog(level: string): Logger {
  return pino(
    {
      level,
      serializers: {
        err: describeFault,
        req: (request: { method: string; routeOptions?: { url?: string } }) => ({
          method: request.method,
          route: request.routeOptions?.url,
        }),
      },
    },
    process.stderr,
  );
}
