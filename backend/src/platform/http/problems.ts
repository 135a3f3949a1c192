import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import type { Logger } from 'pino';
import { ZodError } from 'zod';

import { isOutage } from '../outage';
import { Refusal } from '../refusal';

function invalid(issues: { field: string; message?: string }[]): Refusal {
  const described = issues.map(({ field, message = 'Invalid input' }) => {
    // Our own messages are sentences. Zod's are not, and do not name their field.
    const sentence = message.endsWith('.') ? message : `${field || 'The request'}: ${message}.`;
    return [field, sentence] as const;
  });
  const fields = Object.fromEntries(described.slice(0, 20).reverse());
  return new Refusal('invalid', described[0]?.[1] ?? 'Invalid input.', { fields });
}

/** Turns anything thrown into the one error shape, and logs what was not the caller's doing. */
export function problemFor(fault: unknown, log: Pick<Logger, 'error'>): Refusal {
  if (fault instanceof Refusal) return fault;
  if (fault instanceof ZodError) {
    return invalid(fault.issues.map(({ path, message }) => ({ field: path.join('.'), message })));
  }
  if (hasZodFastifySchemaValidationErrors(fault)) {
    return invalid(
      fault.validation.map(({ instancePath, message }) => ({
        field: instancePath.slice(1).replaceAll('/', '.'),
        message,
      })),
    );
  }

  const { statusCode = 500 } = fault as { statusCode?: number };
  if (statusCode === 413) return new Refusal('too_large', 'That is too large to send.');
  if (statusCode === 415) {
    return new Refusal('invalid', 'Send the body as JSON, with Content-Type: application/json.');
  }
  if (statusCode < 500) {
    return new Refusal('invalid', 'The request could not be read. Check its address and its JSON.');
  }
  log.error({ err: fault }, 'request failed');
  if (isOutage(fault))
    return new Refusal('unavailable', 'The server is busy or restarting. Try again in a moment.');
  return new Refusal('server_fault', 'Something went wrong on the server. Try again.');
}
