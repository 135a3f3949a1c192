import { Refusal } from '../refusal';

export const NESTING_LEVELS = 32;

const isNest = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** Goes level by level: recursing into a deep enough body would overflow the stack. */
export function requireShallow(body: unknown) {
  let nests = [body].filter(isNest);
  for (let level = 1; nests.length > 0; level++) {
    if (level > NESTING_LEVELS) {
      throw new Refusal(
        'invalid',
        `The JSON is nested too deeply. The limit is ${NESTING_LEVELS} levels.`,
      );
    }
    nests = nests.flatMap(nest => Object.values(nest).filter(isNest));
  }
}
