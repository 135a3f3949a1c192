import * as z from 'zod';

import { instant } from './common';
import { endpoint } from './endpoint';
import { ownProfile } from './members';

export const availabilityApi = {
  set: endpoint({
    method: 'PUT',
    path: '/me/availability',
    summary: 'Turn Networking Mode on until a time, or off',
    access: 'member',
    // Strict, so that a misspelt `until` is an error and not a request to turn it off.
    body: z.strictObject({
      until: instant.nullish().describe('Null, or a time that has passed, turns it off.'),
    }),
    reply: ownProfile,
  }),
};
