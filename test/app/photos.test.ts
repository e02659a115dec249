import { randomUUID } from 'node:crypto';

import { expect, jest, test } from '@jest/globals';
import { LIMITS } from '@racord/domain/limits';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync } from 'expo-image-picker';

import { phonePhotoFiles } from '@/lib/device/phone-photo-files';
import { getDraft, NEW_DRAFT } from '@/lib/draft/state';

import { catchSockets, serve } from './support/network';
import { keepSaved, keepSignedIn, launch, loadEntry, settle } from './support/phone';
import { newSession, startOf } from './support/replies';

jest.mock('expo-image-picker', () => ({ getPendingResultAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const App = loadEntry();

/** A portrait photo that fits the size limit only at half quality or less. */
function noisyPhoto() {
  const image = {
    width: 3000,
    height: 4000,
    release: jest.fn(),
    async saveAsync({ compress }) {
      const file = new File(Paths.cache, `${randomUUID()}.jpg`);
      await file.write(new Uint8Array(Math.round(2 * compress * LIMITS.photoBytes)));
      return { uri: file.uri };
    },
  };
  return { renderAsync: async () => image, resize: jest.fn().mockReturnThis(), release: jest.fn() };
}

test('a photo that comes back after Android closed the screen is fitted, kept and uploaded', async () => {
  const session = newSession('client');
  const photoId = randomUUID();
  const callsTo = serve({ ...startOf(session), 'POST /photos': { id: photoId } });
  catchSockets();
  const photo = noisyPhoto();
  ImageManipulator.manipulate.mockReturnValue(photo);
  getPendingResultAsync.mockResolvedValue({ assets: [{ uri: 'file:///picked.heic' }] });
  const append = jest.spyOn(FormData.prototype, 'append');
  await keepSignedIn(session);
  await keepSaved('drafts', {
    byId: { [NEW_DRAFT]: { ...getDraft(NEW_DRAFT), category: 'sanitary', title: 'Burst pipe' } },
    pickingFor: NEW_DRAFT,
  });

  await launch(App);
  await settle();

  const draft = getDraft(NEW_DRAFT);
  expect(draft).toMatchObject({ title: 'Burst pipe', photos: [{ photoId }] });
  expect(photo.resize).toHaveBeenCalledWith({ height: LIMITS.photoEdgePx });
  expect(photo.release).toHaveBeenCalled();
  expect(callsTo('POST /photos')).toHaveLength(1);

  // Expo's fetch makes a file part from `name` and `bytes()`.
  const [, part] = append.mock.lastCall;
  expect(part.name).toBe(`${draft.photos[0].key}.jpg`);
  expect(part.uri).toContain(Paths.document.uri);
  expect((await part.bytes()).length).toBeLessThanOrEqual(LIMITS.photoBytes);
});

test("erasing another account's photos spares the guest's", async () => {
  for (const name of ['theirs', 'guests']) {
    const picked = new File(Paths.cache, name);
    await picked.write(name);
    await phonePhotoFiles.keep(name, picked.uri);
  }
  await phonePhotoFiles.removeAll(['guests']);
  const isKept = async (name) => new File(await phonePhotoFiles.uriOf(name)).exists;
  expect([await isKept('theirs'), await isKept('guests')]).toEqual([false, true]);
});
