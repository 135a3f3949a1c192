import { PHOTO_LIMITS, PHOTO_SIDE } from '@intro-network/contracts/photos';
import sharp from 'sharp';

import { fieldRefusal } from '../../platform/refusal';

/** How JPEG, PNG and WebP files begin, in hex. Nothing else, such as SVG, reaches a decoder. */
const SIGNATURES = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

const { megabytes, megapixels } = PHOTO_LIMITS;

function refuseUnreadable(): never {
  throw fieldRefusal(
    'invalid',
    'image',
    'That file could not be read as a photo. Choose a JPEG, PNG or WebP image.',
  );
}

const tooLarge = (limit: string) =>
  fieldRefusal('too_large', 'image', `That photo is too large. The limit is ${limit}.`);

/** An uploaded file as it is stored: upright, cropped to its centre, and with no metadata. */
export async function toPortrait(file: Buffer): Promise<Buffer> {
  if (file.length > megabytes * 1024 * 1024) throw tooLarge(`${megabytes} MB`);
  if (!SIGNATURES.test(file.toString('hex', 0, 12))) refuseUnreadable();

  // Phones write JPEGs with harmless oddities that the default level would refuse.
  const photo = sharp(file, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await photo.metadata().catch(refuseUnreadable);
  if (width * height > megapixels * 1e6) throw tooLarge(`${megapixels} megapixels`);

  const side = Math.min(PHOTO_SIDE, width, height);
  return photo
    .resize(side, side)
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(refuseUnreadable);
}
