import sharp from 'sharp';

import { expect, test } from '../support/browser';
import { requestsOf } from '../support/requests';

test('one photo fails and is retried on its own; a noisy one still fits; a seventh is refused', async ({
  server,
  openPhone,
}) => {
  const user = await server.client();
  const phone = await openPhone({ user });
  await phone.describeJob();
  await phone.page.route('**/photos', (route) => route.abort(), { times: 1 });
  const noise = { type: 'gaussian', mean: 128, sigma: 120 };
  await phone.addPhotos([
    'red',
    await sharp({ create: { width: 1700, height: 1700, channels: 3, noise } })
      .jpeg({ quality: 95 })
      .toBuffer(),
  ]);
  await phone.see('Upload failed', 'Uploaded');
  const kept = await phone.page.evaluate(async () => {
    const blob = await (await (await caches.open(window.name)).matchAll())[1].blob();
    return { bytes: blob.size, width: (await createImageBitmap(blob)).width };
  });
  expect(kept.width).toBe(1600);
  expect(kept.bytes).toBeLessThanOrEqual(1_000_000);

  await phone.tap('Upload photo 1 again');
  await phone.addPhotos(Array(5).fill('green'));
  await phone.see('You can add 6 photos at most.');
  await expect(phone.text('Uploaded')).toHaveCount(6);
  await phone.tap('Remove photo 3');
  await phone.goToSummary();
  await phone.tap('Post request');
  await phone.see('Open');
  expect((await requestsOf(user))[0].photos).toHaveLength(5);
});

test('a draft survives bad input, Back, a reload and the loss of its uploads', async ({
  server,
  openPhone,
}) => {
  const user = await server.client();
  const phone = await openPhone({ user });
  await phone.describeJob('x'.repeat(81));
  await phone.addPhotos(['red']);
  await phone.tap('Continue');
  await phone.see('This text is too long.', '81/80', 'Uploaded');
  await phone.fill({ Title: 'Țeavă 🔧' });
  await phone.tap('Back', 'Back', 'Post');
  await phone.fill({ 'Address (optional)': 'Str. Lungă 5' });
  await phone.tap('My position');
  await phone.see('Cluj-Napoca, Cluj');
  await phone.tap('Continue', 'Tomorrow');

  await phone.page.reload();
  await server.query('DELETE FROM photos');
  await phone.tap('Requests', 'Finish the request you started');
  await phone.see('Țeavă 🔧', '1 of 1 uploaded', /08:00–20:00/);
  await phone.tap('Post request');
  await phone.see('Open');
  expect(await requestsOf(user)).toMatchObject([
    {
      title: 'Țeavă 🔧',
      description: 'Water under the sink',
      address: 'Str. Lungă 5',
      photos: [{ order: 0 }],
    },
  ]);
  expect(await phone.stored()).not.toContain('Lungă');
});

test('removing a stuck photo lets the next one go at once', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await server.client() });
  await phone.describeJob();
  await phone.page.route('**/photos', () => undefined, { times: 1 });
  await phone.addPhotos(['red', 'blue']);
  await expect(phone.text('Uploading')).toHaveCount(2);
  const ended = phone.page.waitForEvent('requestfailed', (call) => call.url().endsWith('/photos'));
  await phone.tap('Remove photo 1');
  await ended;
  await phone.see('Uploaded');
});

test('a black logo on a transparent ground is stored black on white', async ({
  server,
  openPhone,
}) => {
  const user = await server.client();
  const phone = await openPhone({ user });
  const logo = '<svg width="300" height="300"><circle cx="150" cy="150" r="80"/></svg>';
  const buffer = await sharp(Buffer.from(logo)).png().toBuffer();
  await phone.describeJob();
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Add a photo', 'Choose from the library');
  await (await chooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
  await phone.see('Uploaded');
  await phone.goToSummary();
  await phone.tap('Post request');
  await phone.see('Open');

  const [{ photos }] = await requestsOf(user);
  const stored = sharp(await (await fetch(photos[0].url)).bytes());
  expect((await stored.metadata()).format).toBe('jpeg');
  const pixels = await stored.greyscale().raw().toBuffer();
  expect(pixels[0]).toBeGreaterThan(245);
  expect(pixels[150 * 300 + 150]).toBeLessThan(10);
});

test('ended behind the camera, the app reopens at the draft and says that the photo is lost', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.tap('Post a request', 'Sanitary', 'Blocked drain');
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Add a photo', 'Take a photo');
  await chooser;
  await phone.page.reload();
  await phone.see(/^The phone closed the app, and the photo was lost/);
  await expect(phone.labelled('Title')).toHaveValue('Blocked drain');
  await phone.page.reload();
  await phone.see('Find an installer');
});
