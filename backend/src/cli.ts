#!/usr/bin/env node
import closeWithGrace from 'close-with-grace';
import { Command } from 'commander';

import packageInfo from '../../package.json' with { type: 'json' };
import { createServer } from './main';
import { SetupError } from './platform/refusal';
import { readSettings } from './platform/settings';

async function serve({ demo }: { demo?: boolean }) {
  const settings = readSettings(process.env);
  const { app, log } = await createServer(settings, { inMemory: demo });
  closeWithGrace({ delay: 10_000, logger: log }, async ({ err }) => {
    if (err) log.fatal({ err }, 'stopping');
    await app.close();
  });

  const { PORT: port, HOST: host } = settings;
  await app.listen({ port, host }).catch(async (fault: unknown) => {
    await app.close();
    throw new SetupError(
      (fault as NodeJS.ErrnoException).code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop what is using it, or set PORT to another number.`
        : `Cannot listen on ${host}, port ${port}. Check HOST and PORT. ${(fault as Error).message}`,
    );
  });
  console.log(`Intro Network is running at ${app.listeningOrigin}`);
}

const program = new Command('intro-network')
  .description('Serves the API, the web app and the admin. Settings are environment variables.')
  .version(packageInfo.version)
  .option('--demo', 'run in memory with a fictional sample community')
  .action(serve);

try {
  await program.parseAsync();
} catch (fault) {
  if (!(fault instanceof SetupError)) throw fault;
  program.error(fault.message);
}
