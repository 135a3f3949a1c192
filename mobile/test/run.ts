// Runs Jest against the real server, filled with the readability sweep's community.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { startCommunity } from '../../backend/test/support/community';
import { VISITS } from '../../e2e/sweep/visitList';
import { buildWorld } from '../../e2e/sweep/world';

const community = await startCommunity();
const world = await buildWorld(community);
const visits = VISITS.filter(({ name, act }) => !act || !name.includes(':')).map(
  ({ name, as, address }) => ({
    name,
    path: address(world),
    person: as && world[as],
  }),
);

const jest = spawn(
  process.execPath,
  ['../node_modules/jest/bin/jest.js', ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_PUBLIC_SERVER_URL: community.origin,
      TEST_COMMUNITY: JSON.stringify({ world, visits }),
    },
  },
);
const [code] = await once(jest, 'exit');
await community.close();
process.exitCode = code ?? 1;
