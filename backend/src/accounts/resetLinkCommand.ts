import { emailAddress } from '@intro-network/contracts/accounts';
import { RESET_LINK_HOURS } from '@intro-network/contracts/accountSettings';

import { FolderInUse } from '../platform/database/folderLock';
import type { Platform } from '../platform/platform';
import { SetupError } from '../platform/refusal';
import { issueResetLink } from './passwordReset';

const STOP_FIRST = [
  'The running server holds the data folder, and only one process may open it.',
  'Stop the server, run this command again, then start the server: the link will work once it is back.',
  'With DATABASE_URL no stop is needed, and with SMTP_URL members get their own links by e-mail.',
].join('\n');

/** What `intro-network reset-link` prints. `open` gives a server that is not listening. */
export async function operatorResetLink(typed: string, open: () => Promise<Platform>) {
  const { data: email } = emailAddress.safeParse(typed);
  if (!email) throw new SetupError('Give the member’s e-mail address, such as name@example.com.');

  const { app, settings, transact } = await open().catch((fault: unknown) => {
    throw fault instanceof FolderInUse ? new SetupError(STOP_FIRST) : fault;
  });
  const origin = settings.PUBLIC_URL ?? `http://localhost:${settings.PORT}`;
  const hours = RESET_LINK_HOURS.byOperator;
  const link = await transact(work => issueResetLink(work, { email, origin, hours })).finally(() =>
    app.close(),
  );
  if (!link) {
    const place = settings.DATABASE_URL ? 'the database at DATABASE_URL' : settings.DATA_DIR;
    throw new SetupError(`No account has the address ${email} in ${place}.`);
  }
  return `Give this link to ${email} alone. It works once, within ${hours} hours.\n${link}`;
}
