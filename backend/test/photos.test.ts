import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { testCommunity } from './support/testCommunity';

const community = await testCommunity();

const plain = (width, height, background = 'red') =>
  sharp({ create: { width, height, channels: 4, background } });
const upload = (member, file) =>
  member.send('PUT', '/me/photo', { image: file.toString('base64') });
const download = (viewer, photoUrl) => viewer.send('GET', photoUrl.replace('/api', ''));

async function withPhoto(member, file) {
  const { body } = await upload(member, file ?? (await plain(40, 40).png().toBuffer()));
  return body.photoUrl;
}

/** Which of red, green and blue are strong at one point. */
async function colourAt(image, left, top) {
  const pixel = await sharp(image).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return [...pixel].map(level => level > 127);
}

describe('a photo', () => {
  it('is turned upright, made small and stripped of its metadata', async () => {
    // As a phone held upright stores it: on its side, with the blue sky at the left.
    const sky = { input: await plain(600, 900, 'blue').png().toBuffer(), left: 0, top: 0 };
    const sideways = await plain(1200, 900)
      .composite([sky])
      .withExif({ IFD0: { Artist: 'Amara Okafor' }, IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    expect(sideways.includes('Amara Okafor')).toBe(true);

    const member = await community.join('Amara');
    const { body: stored } = await download(member, await withPhoto(member, sideways));

    const { format, width, height, exif, xmp, icc, orientation } = await sharp(stored).metadata();
    expect([format, width, height]).toEqual(['jpeg', 512, 512]);
    expect(exif ?? xmp ?? icc ?? orientation).toBeUndefined();
    expect(await colourAt(stored, 480, 30)).toEqual([false, false, true]);
    expect(await colourAt(stored, 30, 480)).toEqual([true, false, false]);
  });

  it.each(['png', 'webp'])(
    'may be a small transparent %s, which gets a white ground',
    async type => {
      const member = await community.signUp();
      const file = await plain(60, 40, '#0000').toFormat(type).toBuffer();
      const { body: stored } = await download(member, await withPhoto(member, file));

      expect(await sharp(stored).metadata()).toMatchObject({ width: 40, height: 40 });
      expect(await colourAt(stored, 20, 20)).toEqual([true, true, true]);
    },
  );

  it('stays as it was when a file is refused, and the refusal says why', async () => {
    const member = await community.join('Picky');
    const photoUrl = await withPhoto(member);
    const jpeg = await plain(600, 600).jpeg().toBuffer();
    const megabytes = count => Buffer.concat([jpeg, Buffer.alloc(count * 1024 * 1024)]);
    const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

    for (const [file, status, message] of [
      [Buffer.from(''), 400, 'JPEG, PNG or WebP'],
      [Buffer.from('not a photo'), 400, 'JPEG, PNG or WebP'],
      [Buffer.from(drawing), 400, 'JPEG, PNG or WebP'],
      [jpeg.subarray(0, jpeg.length / 2), 400, 'JPEG, PNG or WebP'],
      [megabytes(5), 413, '5 MB'],
      [await plain(7100, 7100).jpeg({ optimiseCoding: false }).toBuffer(), 413, '50 megapixels'],
    ]) {
      const refusal = { status, body: { fields: { image: expect.stringContaining(message) } } };
      expect(await upload(member, file)).toMatchObject(refusal);
    }
    expect((await member.send('PUT', '/me/photo', {})).status).toBe(400);
    expect((await member.get('/me')).photoUrl).toBe(photoUrl);
    expect((await upload(member, megabytes(4.9))).status).toBe(200);
  });

  it('gets a new address when replaced, and only that address is cached, privately', async () => {
    const member = await community.join('Changing');
    const first = await withPhoto(member);
    const second = await withPhoto(member, await plain(40, 40, 'blue').png().toBuffer());

    const [old, current] = [await download(member, first), await download(member, second)];
    expect(second).not.toBe(first);
    expect(await colourAt(old.body, 20, 20)).toEqual([false, false, true]);
    expect(old.headers.get('cache-control')).toBe('no-store');
    expect(current.headers.get('cache-control')).toMatch(/^private, max-age=/);
    expect(current.headers.get('vary')).toContain('authorization');

    expect((await member.delete('/me/photo')).photoUrl).toBeNull();
    expect((await download(member, second)).status).toBe(404);
  });

  it('is seen only by those who may see its member', async () => {
    const [member, stranger, blocked] = await Promise.all(
      ['Pictured', 'Stranger', 'Blocked'].map(name => community.join(name)),
    );
    const newcomer = await community.signUp();
    const [photoUrl, newcomersUrl] = [await withPhoto(member), await withPhoto(newcomer)];
    await community.block(member, blocked);
    const statusFor = async (viewer, url) => (await download(viewer, url)).status;

    expect(await statusFor(stranger, photoUrl)).toBe(200);
    expect(await statusFor(community.nobody, photoUrl)).toBe(401);
    expect(await statusFor(blocked, photoUrl)).toBe(404);
    expect(await statusFor(newcomer, photoUrl)).toBe(404);
    expect(await statusFor(newcomer, newcomersUrl)).toBe(200);
    expect(await statusFor(stranger, newcomersUrl)).toBe(404);
  });
});
