import { PHOTO_TYPE, photosApi } from '@intro-network/contracts/photos';

import type { Platform } from '../../platform/platform';
import { readOwnProfile } from '../ownProfile';
import { readPhoto, removePhoto, storePhoto } from './application';
import { toPortrait } from './portrait';

const CACHE_SECONDS = 30 * 24 * 60 * 60;

export function mountPhotos({ serve }: Platform) {
  serve(photosApi.set, {
    prepare: (_reading, { body }) => toPortrait(Buffer.from(body.image, 'base64')),
    run: (work, _input, portrait) => storePhoto(work, portrait),
    replay: readOwnProfile,
  });
  serve(photosApi.remove, { run: removePhoto, replay: readOwnProfile });
  serve(photosApi.read, async (reading, { params, query }) => {
    const { image, version } = await readPhoto(reading, params.id);
    return new Response(image, {
      headers: {
        'content-type': PHOTO_TYPE,
        'cache-control':
          query.v === version ? `private, max-age=${CACHE_SECONDS}, immutable` : 'no-store',
        // The next account in the same browser must pass the check for itself.
        vary: 'authorization',
      },
    });
  });
}
