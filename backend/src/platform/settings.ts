import envPaths from 'env-paths';
import { pickBy } from 'es-toolkit';
import * as z from 'zod';

import { SetupError } from './refusal';

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address such as ${example}` });

const proxyRule = { error: 'must list addresses or ranges, such as 10.0.0.5,10.1.0.0/16' };
const portRule = { error: 'must be a whole number from 0 to 65535' };
// The app gives up on any call after 30 seconds.
const secondsRule = { error: 'must be a whole number of seconds from 1 to 25' };

const environment = z.object({
  PORT: z.coerce.number(portRule).int(portRule).min(0, portRule).max(65535, portRule).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default(envPaths('intro-network', { suffix: '' }).data),
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host/database').optional(),
  REDIS_URL: address(/^rediss?$/, 'redis://host:6379').optional(),
  TRUST_PROXY: z
    .string()
    .transform(list => list.split(',').map(entry => entry.trim()))
    .pipe(
      z.array(
        z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')], proxyRule),
      ),
    )
    .optional(),
  PUBLIC_URL: address(/^https?$/, 'https://intro.example.org')
    .transform(url => new URL(url).origin)
    .optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host').optional(),
  MAIL_FROM: z.string().optional(),
  RULES_FILE: z.string().optional(),
  BILLING: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['sandbox', 'off'], { error: 'must be "sandbox" or "off"' }))
    .optional(),
  AI_BASE_URL: address(/^https?$/, 'http://localhost:11434/v1').optional(),
  AI_MODEL: z.string().optional(),
  AI_TIMEOUT_SECONDS: z.coerce
    .number(secondsRule)
    .int(secondsRule)
    .min(1, secondsRule)
    .max(25, secondsRule)
    .default(20),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = z.infer<typeof environment>;

/** Reads the settings. An empty variable counts as unset. */
export function readSettings(variables: Record<string, string | undefined>): Settings {
  const read = environment.safeParse(pickBy(variables, value => Boolean(value?.trim())));
  if (read.success) return read.data;
  throw new SetupError(
    read.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}.`).join('\n'),
  );
}
