/** Network errors, and PostgreSQL's classes for lost connections, exhaustion and shutdown. */
const CODES = /^(ECONN|ETIMEDOUT|EPIPE|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|08|53|57)/;

/** pg and ioredis give these no code. */
const MESSAGES =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error|Stream isn't writeable|Command timed out|Connection is closed|Reached the max retries)/;

/** Whether a fault means that the database or Redis is away, so that trying again can help. */
export function isOutage(fault: unknown): boolean {
  if (!(fault instanceof Error)) return false;
  const { code = '' } = fault as NodeJS.ErrnoException;
  return CODES.test(code) || MESSAGES.test(fault.message) || isOutage(fault.cause);
}
