import { useDevice } from '@/context/DeviceContext';
import { useChange } from '@/lib/api/cache';
import { uploadPhoto } from '@/lib/api/photos';
import { choosePhotos, fitPhoto, type PhotoSource } from '@/lib/device/photo-picker';
import type { AvatarChoice } from '@/lib/installer-setup';

export interface AvatarUpload {
  busy: boolean;
  pick: (source: PhotoSource) => void;
  remove: () => void;
}

export function useAvatarUpload(onChange: (choice: AvatarChoice) => void): AvatarUpload {
  const { photoFiles } = useDevice();
  const { mutate, isPending } = useChange(async (uri: string) => {
    const photo = await uploadPhoto(await photoFiles.read(await fitPhoto(photoFiles, uri)));
    onChange({ photoId: photo.id, photoUrl: photo.thumbnailUrl });
  });
  return {
    busy: isPending,
    pick: (source) =>
      void choosePhotos(source, 1).then(([uri]) => {
        if (uri) mutate(uri);
      }),
    remove: () => onChange({ photoId: null, photoUrl: null }),
  };
}
