import { useDevice } from '@/context/DeviceContext';
import { useApiMutation } from '@/lib/api/mutations';
import { uploadPhoto } from '@/lib/api/photos';
import { choosePhotos, fitPhoto, type PhotoSource } from '@/lib/device/photo-picker';
import type { AvatarChoice } from '@/lib/installer-setup';

import { useSubmit } from './use-submit';

export interface AvatarUpload {
  busy: boolean;
  pick: (source: PhotoSource) => void;
  remove: () => void;
}

export function useAvatarUpload(onChange: (choice: AvatarChoice) => void): AvatarUpload {
  const { photoFiles } = useDevice();
  const upload = useApiMutation({
    mutationFn: async (uri: string) => {
      const photo = await uploadPhoto(await photoFiles.read(await fitPhoto(photoFiles, uri)));
      onChange({ photoId: photo.id, photoUrl: photo.thumbnailUrl });
    },
  });
  const send = useSubmit(upload, (uri: string) => uri);
  return {
    busy: upload.isPending,
    pick: (source) =>
      void choosePhotos(source, 1).then(([uri]) => {
        if (uri) send(uri);
      }),
    remove: () => onChange({ photoId: null, photoUrl: null }),
  };
}
