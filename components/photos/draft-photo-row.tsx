import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Badge } from '@/components/ui/labels';
import { Row } from '@/components/ui/layout';
import { useDevice } from '@/context/DeviceContext';
import { makeStyles, useTheme } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { describeFailure, isRefusal } from '@/lib/api/failure';
import type { DraftPhoto } from '@/lib/draft/content';
import { removePhoto } from '@/lib/draft/photos';
import { canUpload, upload, useUploads } from '@/lib/draft/uploads';
import { radii } from '@/lib/theme';

interface Props {
  draftId: string;
  photo: DraftPhoto;
  number: number;
}

export function DraftPhotoRow({ draftId, photo, number }: Props): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { t } = useWords();
  const { photoFiles } = useDevice();
  const { running, error } = useUploads((uploads) => uploads[photo.key]) ?? {};
  const { data: uri } = useQuery({
    queryKey: ['draft-photo', photo.key],
    queryFn: () => photo.remoteUrl ?? photoFiles.uriOf(photo.key),
    networkMode: 'always',
    staleTime: Infinity,
  });
  const sending = running !== undefined && !photo.photoId;
  const waiting = !canUpload(draftId);
  const failed = !sending && !waiting && !photo.photoId;
  return (
    <Row>
      <Image
        source={uri}
        accessibilityLabel={t('photos.numbered', { number })}
        style={styles.thumbnail}
      />
      <Row fill wrap aria-live="polite">
        {photo.photoId && <Badge tone="good" label={t('photos.sent')} />}
        {waiting && <Badge tone="neutral" label={t('photos.waiting')} />}
        {sending && <ActivityIndicator aria-hidden color={colors.brand} />}
        {sending && <Badge tone="neutral" label={t('photos.sending')} />}
        {failed && (
          <Badge
            tone="danger"
            label={isRefusal(error) ? describeFailure(error) : t('photos.failed')}
          />
        )}
      </Row>
      {failed && (
        <IconButton
          filled
          icon="refresh"
          label={t('photos.retry', { number })}
          onPress={() => void upload(photoFiles, draftId, photo)}
        />
      )}
      <IconButton
        icon="trash-can-outline"
        color="icon"
        label={t('photos.remove', { number })}
        onPress={() => void removePhoto(photoFiles, draftId, photo.key)}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  thumbnail: { width: 72, height: 72, borderRadius: radii.sm, backgroundColor: colors.photoPaper },
}));
