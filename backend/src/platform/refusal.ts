import { ERROR_STATUS, type ErrorCode, type Problem } from '@intro-network/contracts/errors';

/** A "no" that is meant for the caller. Throwing one rolls back the transaction. */
export class Refusal extends Error {
  readonly problem: Problem;
  readonly status: number;

  constructor(code: ErrorCode, message: string, details?: Pick<Problem, 'fields' | 'id'>) {
    super(message);
    this.problem = { code, message, ...details };
    this.status = ERROR_STATUS[code];
  }
}

/** A refusal that the app shows beside one field. */
export const fieldRefusal = (code: ErrorCode, field: string, message: string) =>
  new Refusal(code, message, { fields: { [field]: message } });

/** Unknown and hidden things get the same answer. */
export const notFound = (thing: string) =>
  new Refusal('not_found', `That ${thing} is not available.`);

/** Something that the operator must put right. The command prints it with no stack trace. */
export class SetupError extends Error {}
