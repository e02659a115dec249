import { readdir } from 'node:fs/promises';
import { crc32 } from 'node:zlib';

import sharp from 'sharp';
import { expect, test } from 'vitest';

import { canStorePhotos } from '../../server/src/photos/files';
import { fileForm, picture, requestBody, times } from '../support/api';
import { holdLock } from '../support/locks';
import { hoursFromNow } from '../support/places';
import { serverForTests } from '../support/server';

const server = await serverForTests();

const download = async (url) => Buffer.from(await (await server.follow(url)).arrayBuffer());
const served = async (bytes) => download((await (await server.client()).upload(bytes)).url);
const filesOnDisk = () => readdir(server.photoDir, { recursive: true });

/** Where EXIF says that the picture's top-left corner is stored. */
const STORED_CORNER = [
  'northwest',
  'northeast',
  'southeast',
  'southwest',
  'northwest',
  'southwest',
  'southeast',
  'northeast',
];

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'EXIF orientation %i is served upright',
  async (orientation) => {
    const [width, height] = orientation < 5 ? [80, 40] : [40, 80];
    const mark = {
      input: await picture('red', 16, 16).png().toBuffer(),
      gravity: STORED_CORNER[orientation - 1],
    };
    const upload = await picture('blue', width, height)
      .composite([mark])
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();
    const { data, info } = await sharp(await served(upload))
      .raw()
      .toBuffer({ resolveWithObject: true });
    expect([info.width, info.height]).toEqual([80, 40]);
    expect(data[0]).toBeGreaterThan(200);
  },
);

test('a geotagged JPEG is served without metadata, and so is its thumbnail', async () => {
  const upload = await picture()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '46/1 46/1 16/1' } })
    .jpeg()
    .toBuffer();
  expect((await sharp(upload).metadata()).exif).toBeDefined();
  const photo = await (await server.client()).upload(upload);
  for (const [url, width] of [
    [photo.url, 640],
    [photo.thumbnailUrl, 400],
  ]) {
    const metadata = await sharp(await download(url)).metadata();
    expect([metadata.width, metadata.exif, metadata.xmp]).toEqual([width, undefined, undefined]);
  }
});

test.each([
  ['PNG', () => picture('white').png()],
  ['transparent PNG', () => picture('black').ensureAlpha(0).png()],
  ['16-bit grey PNG', () => picture('white').toColourspace('grey16').png()],
  ['CMYK JPEG', () => picture('white').toColourspace('cmyk').jpeg()],
  ['WebP', () => picture('white').webp()],
  ['50-megapixel photo', () => picture('white', 8192, 6144).jpeg({ progressive: true })],
  ['16,000-pixel panorama', () => picture('white', 16_000, 3000).jpeg()],
])('a white %s becomes a white JPEG', async (_, make) => {
  const image = sharp(await served(await make().toBuffer()));
  expect((await image.metadata()).format).toBe('jpeg');
  expect((await image.raw().toBuffer())[0]).toBeGreaterThan(245);
});

test('a JPEG with zeros in its scan header, as some phones write it, is stored', async () => {
  const jpeg = await picture().jpeg().toBuffer();
  jpeg[jpeg.indexOf('ffda', 0, 'hex') + 12] = 0;
  await expect(sharp(jpeg).toBuffer()).rejects.toThrow('Invalid SOS parameters');
  expect((await sharp(await served(jpeg)).metadata()).width).toBe(640);
});

/** These two hold a few pixels only, so a 413 shows that the server never began to decode. */
async function pngThatClaims(width, height, options?) {
  const png = await picture('white', 8, 8)
    .ensureAlpha()
    .toColourspace('rgb16')
    .png(options)
    .toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

/** Its colour is at full size, in a way that sharp reports as 4:2:0. */
async function progressiveJpegThatClaims(width, height) {
  const jpeg = await picture('white', 8, 8).jpeg({ progressive: true }).toBuffer();
  const frame = jpeg.indexOf('ffc2', 0, 'hex');
  jpeg.writeUInt16BE(height, frame + 5);
  jpeg.writeUInt16BE(width, frame + 7);
  for (const sampling of [11, 14, 17]) jpeg[frame + sampling] = 0x12;
  return jpeg;
}

test('pure noise still fits 1600 px and 1 MB', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 120 };
  const jpeg = await served(
    await sharp({ create: { width: 1700, height: 1700, channels: 3, noise } })
      .jpeg({ quality: 98 })
      .toBuffer(),
  );
  expect(jpeg.length).toBeLessThanOrEqual(1_000_000);
  expect((await sharp(jpeg).metadata()).width).toBe(1600);
});

test.each([
  ['a truncated JPEG', async () => (await picture().jpeg().toBuffer()).subarray(0, 900), 415],
  ['text named .jpg', async () => Buffer.from('not a picture'), 415],
  ['an empty file', async () => Buffer.alloc(0), 415],
  [
    'an SVG',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    415,
  ],
  ['a file over 10 MB', async () => Buffer.alloc(10 * 1024 * 1024 + 1), 413],
  ['over 50 megapixels', () => pngThatClaims(7100, 7100), 413],
  ['a sliver a million pixels wide', () => pngThatClaims(1_000_000, 49), 413],
  ['a sliver a million pixels tall', () => pngThatClaims(49, 1_000_000), 413],
  ['an interlaced PNG of 390 MB', () => pngThatClaims(7000, 7000, { progressive: true }), 413],
  ['a progressive JPEG of 290 MB', () => progressiveJpegThatClaims(7000, 7000), 413],
])('%s is refused with a reason, and leaves nothing on disk', async (_, make, status) => {
  const before = await filesOnDisk();
  const reply = await (await server.client()).call('POST', '/photos', fileForm(await make()));
  expect(reply).toMatchObject({
    status,
    body: { code: status === 413 ? 'too_large' : 'unusable_image' },
  });
  expect(await filesOnDisk()).toEqual(before);
});

test('only its uploader can attach a photo, and the order is kept', async () => {
  const [owner, stranger] = await times(2, () => server.client());
  const photoIds = (await times(3, () => owner.upload())).map(({ id }) => id);
  expect((await stranger.call('POST', '/requests', requestBody({ photoIds }))).body.fields).toEqual(
    { photoIds: 'unknown_photo' },
  );
  expect((await stranger.call('PATCH', '/me', { photoId: photoIds[0] })).body.fields).toEqual({
    photoId: 'unknown_photo',
  });
  expect((await owner.postRequest({ photoIds })).photos).toMatchObject(
    photoIds.map((id, order) => ({ id, order })),
  );
});

test('unattached photos are swept after a week, and attached ones stay', async () => {
  const client = await server.client();
  const photos = await times(3, () => client.upload());
  await client.postRequest({ photoIds: [photos[0].id] });
  await client.patch('/me', { photoId: photos[1].id });
  for (const [days, statuses] of [
    [6.9, [200, 200, 200]],
    [7.1, [200, 200, 404]],
  ]) {
    server.setTime(hoursFromNow(days * 24));
    await server.runJob('tidy_up');
    expect(
      await Promise.all(photos.map(async ({ url }) => (await server.follow(url)).status)),
    ).toEqual(statuses);
  }
});

test('photos that the sweep once found in use go when they are let go of', async () => {
  const client = await server.client();
  const [attached, avatar] = await times(2, () => client.upload());
  const window = { windowEnd: hoursFromNow(20 * 24) };
  const { id } = await client.postRequest({ ...window, photoIds: [attached.id] });
  await client.patch('/me', { photoId: avatar.id });
  server.setTime(hoursFromNow(8 * 24));
  await server.runJob('tidy_up');
  expect(await server.query('SELECT FROM photos WHERE NOT may_be_unused')).toHaveLength(2);

  await client.put(`/requests/${id}`, requestBody(window));
  await client.patch('/me', { photoId: null });
  await server.runJob('tidy_up');
  for (const { url } of [attached, avatar]) expect((await server.follow(url)).status).toBe(404);
});

test('the sweep spares a photo that is being attached', async () => {
  const client = await server.client();
  const installer = await server.installer();
  const photo = await client.upload();
  server.setTime(hoursFromNow(8 * 24));
  // The post has claimed its photo by the time it alerts the installer.
  const held = await holdLock(server, 'SELECT FROM profiles WHERE id = $1 FOR UPDATE', [
    installer.id,
  ]);
  const posted = client.postRequest({ windowEnd: hoursFromNow(20 * 24), photoIds: [photo.id] });
  await held.waitedForBy(1);
  await server.runJob('tidy_up');
  await held.release();
  await posted;
  expect((await server.follow(photo.url)).status).toBe(200);
});

test('the check of the photo folder leaves no file, and fails when the folder cannot be written', async () => {
  const { config } = server.scope();
  const jpegs = async () => (await filesOnDisk()).filter((name) => name.endsWith('.jpg'));
  const before = await jpegs();
  expect(await canStorePhotos(config)).toBe(true);
  expect(await jpegs()).toEqual(before);
  expect(await canStorePhotos({ PHOTO_DIR: import.meta.filename })).toBe(false);
});

test('a hundred uploads a day', async () => {
  const client = await server.client();
  const dot = await picture('red', 1, 1).png().toBuffer();
  for (let batch = 0; batch < 10; batch++) await times(10, () => client.upload(dot));
  await expect(client.upload(dot)).rejects.toThrow('upload_limit');
});

test('a missing photo is not cached as missing', async () => {
  const reply = await fetch(`${server.url}/photos/ab/missing.jpg`);
  expect([reply.status, reply.headers.get('cache-control')]).toEqual([404, 'no-store']);
});
