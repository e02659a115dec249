import type { ReactNode } from 'react';

import { Sheet } from '@/components/ui/overlay';
import { ActionRow, RowGroup } from '@/components/ui/rows';
import { useWords } from '@/hooks/use-words';
import type { PhotoSource } from '@/lib/device/photo-picker';

interface Props {
  onPick: (source: PhotoSource) => void;
  onClose: () => void;
}

export function PhotoSourceSheet({ onPick, onClose }: Props): ReactNode {
  const { t } = useWords();
  const pick = (source: PhotoSource) => (): void => {
    onClose();
    onPick(source);
  };
  return (
    <Sheet title={t('photos.add')} onClose={onClose}>
      <RowGroup>
        <ActionRow icon="camera-outline" label={t('photos.camera')} onPress={pick('camera')} />
        <ActionRow
          icon="image-multiple-outline"
          label={t('photos.library')}
          onPress={pick('library')}
        />
      </RowGroup>
    </Sheet>
  );
}
