import { afterAll } from 'vitest';

import { startCommunity } from './community';

/** One community for a test file: `const community = await testCommunity()` at its top. */
export async function testCommunity(variables) {
  const community = await startCommunity(variables);
  afterAll(() => community.close());
  return community;
}
