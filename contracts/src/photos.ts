import * as z from 'zod';

import { byId } from './common';
import { endpoint } from './endpoint';
import { ownProfile } from './members';

export const PHOTO_LIMITS = { megabytes: 5, megapixels: 50 } as const;

/** Every photo is stored as a JPEG of at most this many pixels a side. */
export const PHOTO_SIDE = 512;
export const PHOTO_TYPE = 'image/jpeg';

const { megabytes, megapixels } = PHOTO_LIMITS;

export const photosApi = {
  set: endpoint({
    method: 'PUT',
    path: '/me/photo',
    summary: 'Set my photo',
    access: 'account',
    body: z.object({
      image: z
        .string({ error: 'Send the photo as base64 text.' })
        .describe(
          `A JPEG, PNG or WebP file in base64: at most ${megabytes} MB and ${megapixels} megapixels.`,
        ),
    }),
    reply: ownProfile,
    // Base64 adds a third. The rest is room to refuse a file just over the limit by naming it.
    maxBytes: 2 * megabytes * 1024 * 1024,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/me/photo',
    summary: 'Remove my photo',
    access: 'account',
    reply: ownProfile,
  }),
  read: endpoint({
    method: 'GET',
    path: '/members/:id/photo',
    summary: 'The photo of a member whom I may see',
    access: 'account',
    params: byId,
    query: z.object({
      v: z.string().max(64).optional().describe('The version in `photoUrl`, which allows caching.'),
    }),
    reply: z.string().meta({ contentMediaType: PHOTO_TYPE, description: 'The image itself.' }),
  }),
};
