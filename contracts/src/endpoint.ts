import type * as z from 'zod';

import type { LiveTopic } from './live';

/**
 * Who may call: anyone, any signed-in `account`, a `member` with a complete profile, a member with
 * `premium`, or a `curator`.
 */
export type Access = 'anyone' | 'account' | 'member' | 'premium' | 'curator';

/** One route under `/api`. The server, its OpenAPI document and both clients are built on it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** A write's reply is stored for replays, so it holds nothing of another member but ids. */
  reply: z.ZodType;
  /** Answers 201. */
  creates?: true;
  /** Carries a password or a token, so neither the request nor the reply is stored for replays. */
  secret?: true;
  /** A body limit above the usual one. */
  maxBytes?: number;
  /** The live changes after which the app reads this again. */
  refreshOn?: readonly LiveTopic[];
}

export const endpoint = <const E extends Endpoint>(definition: E): E => definition;

type Part = 'params' | 'query' | 'body';

/** What a client passes. */
export type InputOf<E extends Endpoint> = {
  [P in Part as E[P] extends z.ZodType ? P : never]: z.input<E[P]>;
};

/** What the server's handler receives. */
export type ParsedInput<E extends Endpoint> = {
  [P in Part as E[P] extends z.ZodType ? P : never]: z.output<E[P]>;
};

export type ReplyOf<E extends Endpoint> = z.output<E['reply']>;

/** An endpoint's path with its parameters filled in. */
export function pathOf({ path }: Pick<Endpoint, 'path'>, params: unknown): string {
  return path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent((params as Record<string, string>)[name] ?? ''),
  );
}
