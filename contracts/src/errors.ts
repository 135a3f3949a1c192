import * as z from 'zod';

export const ERROR_STATUS = {
  invalid: 400,
  signed_out: 401,
  wrong_password: 401,
  refused: 403,
  profile_incomplete: 403,
  premium_required: 403,
  limit_reached: 403,
  suspended: 403,
  not_found: 404,
  duplicate: 409,
  crossed: 409,
  stale: 409,
  too_large: 413,
  too_fast: 429,
  server_fault: 500,
  no_draft: 503,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const problem = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string().describe('Fit to show to the member.'),
  fields: z
    .record(z.string(), z.string())
    .optional()
    .describe('A message for each field at fault, by its dotted path.'),
  id: z.string().optional().describe('The record that stood in the way.'),
});

export type Problem = z.infer<typeof problem>;
