import { fileURLToPath } from 'node:url';

import { mountAccounts } from './accounts/api';
import { mountAccountSettings } from './accounts/settingsApi';
import { mountChat } from './chat/api';
import { mountCuration } from './curation/api';
import { mountEvents } from './events/api';
import { mountIntroductions } from './introductions/api';
import { mountInvites } from './introductions/invites/api';
import { mountMembers } from './members/api';
import { mountAvailability } from './members/availability/api';
import { mountDirectory } from './members/directory/api';
import { mountPhotos } from './members/photos/api';
import { mountNotes } from './notes/api';
import { mountPremium } from './premium/api';
import { mountSafety } from './safety/api';
import { mountUpdates } from './updates/api';
import { isPremium } from './entitlements/application';
import { type Clock, systemClock } from './platform/clock';
import { openInMemory } from './platform/database/embedded';
import { openDatabase } from './platform/database/open';
import { serveSites } from './platform/http/sites';
import { createLog } from './platform/log';
import { createPlatform, type Platform } from './platform/platform';
import type { Settings } from './platform/settings';

const CONTEXTS = [
  // Each mounts its routes and listeners. The order does not matter.
  mountAccounts,
  mountAccountSettings,
  mountChat,
  mountCuration,
  mountEvents,
  mountIntroductions,
  mountInvites,
  mountMembers,
  mountAvailability,
  mountDirectory,
  mountPhotos,
  mountNotes,
  mountPremium,
  mountSafety,
  mountUpdates,
];

// This file and the bundle built from it stand at the same depth.
const folder = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export const MIGRATIONS = folder('../migrations');

interface Choices {
  clock?: Clock;
  /** A throw-away database, whatever the settings name. */
  inMemory?: boolean;
}

/** The whole server, migrated and ready to listen. `app.close()` ends it. */
export async function createServer(
  settings: Settings,
  { clock = systemClock, inMemory }: Choices = {},
): Promise<Platform> {
  const log = createLog(settings.LOG_LEVEL);
  const database = await (inMemory
    ? openInMemory(MIGRATIONS)
    : openDatabase(settings, MIGRATIONS, log));

  const platform = await createPlatform({ settings, database, clock, log, isPremium });
  for (const mount of CONTEXTS) mount(platform);
  await serveSites(platform.app, {
    web: folder('../../mobile/dist'),
    admin: folder('../../admin/dist'),
  });
  return platform;
}
