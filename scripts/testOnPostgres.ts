import concurrently from 'concurrently';

import { withPostgres } from './postgres';

await withPostgres(
  url =>
    concurrently([{ command: 'vitest run backend', env: { TEST_DATABASE_URL: url } }], {
      raw: true,
    }).result,
).catch((fault: unknown) => {
  if (fault instanceof Error) console.error(fault.message);
  process.exitCode = 1;
});
