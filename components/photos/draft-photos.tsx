import { LIMITS } from '@racord/domain/limits';
import { type ReactNode, useEffect, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useDevice } from '@/context/DeviceContext';
import { useOnline } from '@/hooks/use-online';
import { useWords } from '@/hooks/use-words';
import { pickPhotosFor, recoverPickedPhotos, useResizing } from '@/lib/draft/photos';
import { useDraft } from '@/lib/draft/state';
import { uploadMissing } from '@/lib/draft/uploads';

import { DraftPhotoRow } from './draft-photo-row';
import { PhotoSourceSheet } from './photo-source-sheet';

export function DraftPhotos({ draftId }: { draftId: string }): ReactNode {
  const { t } = useWords();
  const { photoFiles } = useDevice();
  const online = useOnline();
  const photos = useDraft(draftId, (draft) => draft.photos);
  const resizing = useResizing(({ done }) => done !== undefined);
  const [choosing, setChoosing] = useState(false);

  useEffect(() => void recoverPickedPhotos(photoFiles, draftId), [photoFiles, draftId]);
  useEffect(() => {
    if (online) void uploadMissing(photoFiles, draftId);
  }, [online, photoFiles, draftId]);

  return (
    <Field
      label={t('photos.label')}
      aside={
        <Text variant="meta" color="secondary">
          {photos.length}/{LIMITS.photosPerRequest}
        </Text>
      }
    >
      <Column gap="sm">
        {photos.map((photo, index) => (
          <DraftPhotoRow key={photo.key} draftId={draftId} photo={photo} number={index + 1} />
        ))}
        {photos.length < LIMITS.photosPerRequest && (
          <Button
            kind="secondary"
            icon="camera-plus-outline"
            label={t('photos.add')}
            busy={resizing}
            onPress={() => setChoosing(true)}
          />
        )}
      </Column>
      {choosing && (
        <PhotoSourceSheet
          onPick={(source) => void pickPhotosFor(photoFiles, draftId, source)}
          onClose={() => setChoosing(false)}
        />
      )}
    </Field>
  );
}
