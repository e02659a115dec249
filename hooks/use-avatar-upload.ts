import { useRef } from 'react';

import { useDevice } from '@/context/DeviceContext';
import { useApiMutation } from '@/lib/api/mutations';
import { uploadPhoto } from '@/lib/api/photos';
import {
  choosePhotos,
  fitPhoto,
  type PhotoSource,
  type PickedPhoto,
} from '@/lib/device/photo-picker';
import type { AvatarChoice } from '@/lib/installer-setup';

import { useSubmit } from './use-submit';

export interface AvatarUpload {
  busy: boolean;
  pick: (source: PhotoSource) => void;
  /** While a photo is on its way, this removes that one and keeps the old. */
  remove: () => void;
}

export function useAvatarUpload(onChange: (choice: AvatarChoice) => void): AvatarUpload {
  const { photoFiles } = useDevice();
  const attempt = useRef<AbortController>(undefined);
  const upload = useApiMutation({
    mutationFn: async (picked: PickedPhoto) => {
      const { signal } = (attempt.current = new AbortController());
      const file = await photoFiles.read(await fitPhoto(photoFiles, picked));
      const photo = await uploadPhoto(file, signal);
      onChange({ photoId: photo.id, photoUrl: photo.thumbnailUrl });
    },
  });
  const send = useSubmit(upload, (picked: PickedPhoto) => picked);
  return {
    busy: upload.isPending,
    pick: (source) =>
      void choosePhotos(source, 1).then(([picked]) => {
        if (picked) send(picked);
      }),
    remove: () =>
      upload.isPending ? attempt.current?.abort() : onChange({ photoId: null, photoUrl: null }),
  };
}
