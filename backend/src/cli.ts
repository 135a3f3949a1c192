#!/usr/bin/env node
import closeWithGrace from 'close-with-grace';
import { Command } from 'commander';

import packageInfo from '../../package.json' with { type: 'json' };
import { operatorResetLink } from './accounts/resetLinkCommand';
import { issueClaimLink } from './curation/claim';
import { createDemo, DEMO_SIGN_INS } from './demo/community';
import { createServer, MIGRATIONS } from './main';
import { backUp } from './operations/backup';
import { restore } from './operations/restore';
import { SetupError } from './platform/refusal';
import { readSettings } from './platform/settings';

async function serve(options: { demo?: boolean }) {
  // The demo's events and counts must not mix with a real community's.
  const settings = readSettings({ ...process.env, ...(options.demo && { REDIS_URL: '' }) });
  const demo = options.demo ? createDemo() : undefined;
  const platform = await createServer(settings, demo && { inMemory: true, clock: demo.clock });
  await demo?.populate(platform);
  const { app, log, transact, origin } = platform;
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
  const claimLink = await transact(work => issueClaimLink(work, origin()));
  if (claimLink) console.log(`There is no curator yet. To become the first, open ${claimLink}`);
  if (['0.0.0.0', '[::]'].includes(new URL(origin()).hostname)) {
    console.log(
      `Links will begin with ${origin()}, which no other device can open. Set PUBLIC_URL.`,
    );
  }
  if (demo) console.log(DEMO_SIGN_INS);
  console.log(`Intro Network is running at ${app.listeningOrigin}`);
}

async function resetLink(email: string) {
  console.log(await operatorResetLink(readSettings(process.env), email));
}

const program = new Command('intro-network')
  .description('Serves the API, the web app and the admin. Settings are environment variables.')
  .version(packageInfo.version)
  .showHelpAfterError()
  .option('--demo', 'run in memory with a fictional sample community')
  .action(serve);
program
  .command('reset-link')
  .description('print a single-use link with which a member chooses a new password')
  .argument('<email>', 'the member’s e-mail address')
  .action(resetLink);
program
  .command('backup')
  .description('write all the community’s data to a new file')
  .argument('<file>', 'such as community.jsonl.gz')
  .action(async (file: string) => {
    console.log(
      `Saved ${await backUp(readSettings(process.env), MIGRATIONS, file)} rows to ${file}.`,
    );
  });
program
  .command('restore')
  .description('load a backup into an empty database, embedded or PostgreSQL')
  .argument('<file>', 'a file that the backup command wrote')
  .action(async (file: string) => {
    console.log(`Restored ${await restore(readSettings(process.env), MIGRATIONS, file)} rows.`);
  });

try {
  await program.parseAsync();
} catch (fault) {
  if (!(fault instanceof SetupError)) throw fault;
  program.showHelpAfterError(false).error(fault.message);
}
