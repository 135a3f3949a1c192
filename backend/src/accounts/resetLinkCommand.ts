import { emailAddress } from '@intro-network/contracts/accounts';
import { RESET_LINK_HOURS } from '@intro-network/contracts/accountSettings';

import { systemClock } from '../platform/clock';
import { FolderInUse } from '../platform/database/folderLock';
import { placeOf, withExistingDatabase } from '../platform/database/open';
import { SetupError } from '../platform/refusal';
import type { Settings } from '../platform/settings';
import { issueResetLink } from './passwordReset';

const STOP_FIRST = [
  'The running server holds the data folder, and only one process may open it.',
  'Stop the server, run this command again, then start the server: the link will work once it is back.',
  'With DATABASE_URL no stop is needed, and with SMTP_URL members get their own links by e-mail.',
].join('\n');

/** What `intro-network reset-link` prints. */
export async function operatorResetLink(settings: Settings, typed: string) {
  const { data: email } = emailAddress.safeParse(typed);
  if (!email) throw new SetupError('Give the member’s e-mail address, such as name@example.com.');

  const origin = settings.PUBLIC_URL ?? `http://localhost:${settings.PORT}`;
  const hours = RESET_LINK_HOURS.byOperator;
  const link = await withExistingDatabase(settings, ({ db }) =>
    issueResetLink({ db, now: systemClock() }, { email, origin, hours }),
  ).catch((fault: unknown) => {
    throw fault instanceof FolderInUse ? new SetupError(STOP_FIRST) : fault;
  });
  if (!link) throw new SetupError(`No account has the address ${email} in ${placeOf(settings)}.`);
  return `Give this link to ${email} alone. It works once, within ${hours} hours.\n${link}`;
}
