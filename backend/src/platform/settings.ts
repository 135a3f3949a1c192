import { homedir } from 'node:os';

import envPaths from 'env-paths';
import { mapValues, pickBy } from 'es-toolkit';
import * as z from 'zod';

import { SetupError } from './refusal';

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address such as ${example}` });

/** Only a shell reads `~` as the home folder, and service files and `.env` files pass it on. */
const path = z.string().overwrite(typed => typed.replace(/^~(?=$|[/\\])/, homedir));

const choice = <const Name extends string>(...names: [Name, ...Name[]]) =>
  z
    .string()
    .toLowerCase()
    .pipe(z.enum(names, { error: `must be one of ${names.join(', ')}` }));

const proxyRule = { error: 'must list addresses or ranges, such as 10.0.0.5,10.1.0.0/16' };
const portRule = { error: 'must be a whole number from 0 to 65535' };
// The app gives up on any call after 30 seconds.
const secondsRule = { error: 'must be a whole number of seconds from 1 to 25' };

const environment = z.object({
  PORT: z.coerce.number(portRule).int(portRule).min(0, portRule).max(65535, portRule).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: path.default(envPaths('intro-network', { suffix: '' }).data),
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host/database').optional(),
  REDIS_URL: address(/^rediss?$/, 'redis://host:6379').optional(),
  TRUST_PROXY: z
    .string()
    .transform(list => list.split(/[\s,]+/).filter(Boolean))
    .pipe(
      z.array(
        z
          .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')], proxyRule)
          .refine(
            entry => !entry.endsWith('/0'),
            'must not cover every address, or anyone could pose as another',
          ),
      ),
    )
    .optional(),
  PUBLIC_URL: address(/^https?$/, 'https://intro.example.org')
    .transform(url => new URL(url))
    .refine(url => url.pathname === '/', 'must have no path, since the app is served from the root')
    .transform(url => url.origin)
    .optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host').optional(),
  MAIL_FROM: z.string().optional(),
  RULES_FILE: path.optional(),
  BILLING: choice('sandbox', 'off').optional(),
  AI_BASE_URL: address(/^https?$/, 'http://localhost:11434/v1').optional(),
  AI_MODEL: z.string().optional(),
  AI_TIMEOUT_SECONDS: z.coerce
    .number(secondsRule)
    .int(secondsRule)
    .min(1, secondsRule)
    .max(25, secondsRule)
    .default(20),
  LOG_LEVEL: choice('debug', 'info', 'warn', 'error', 'silent').default('info'),
});

export type Settings = z.infer<typeof environment>;

/** Reads the settings. An empty variable counts as unset. */
export function readSettings(variables: Record<string, string | undefined>): Settings {
  const read = environment.safeParse(
    pickBy(
      mapValues(variables, value => value?.trim()),
      Boolean,
    ),
  );
  if (read.success) return read.data;
  throw new SetupError(
    read.error.issues.map(({ path: [name], message }) => `${String(name)}: ${message}.`).join('\n'),
  );
}
