import type { Photo } from '@racord/domain/schemas/photos';
import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';

import { IconButton } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { FullOverlay } from '@/components/ui/overlay';
import { Tappable } from '@/components/ui/tappable';
import { makeStyles } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { radii } from '@/lib/theme';

/** Thumbnails that open full screen. */
export function Gallery({ photos }: { photos: Photo[] }): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const [openAt, setOpenAt] = useState(-1);
  const opened = photos[openAt];
  const total = photos.length;
  const turn = (by: number) => (): void => setOpenAt((openAt + by + total) % total);
  if (total === 0) return null;

  const title = t('photos.position', { number: openAt + 1, total });
  const arrows = total > 1 && (
    <Row spread>
      <IconButton filled icon="chevron-left" label={t('photos.previous')} onPress={turn(-1)} />
      <IconButton filled icon="chevron-right" label={t('photos.next')} onPress={turn(1)} />
    </Row>
  );
  return (
    <Row wrap>
      {photos.map(({ id, thumbnailUrl }, index) => (
        <Tappable
          key={id}
          aria-label={t('photos.numbered', { number: index + 1 })}
          onPress={() => setOpenAt(index)}
        >
          <Image source={thumbnailUrl} accessibilityLabel="" style={styles.thumbnail} />
        </Tappable>
      ))}
      {opened && (
        <FullOverlay title={title} footer={arrows} onClose={() => setOpenAt(-1)}>
          <Image
            source={opened.url}
            placeholder={opened.thumbnailUrl}
            accessibilityLabel={title}
            contentFit="contain"
            placeholderContentFit="contain"
            style={styles.full}
          />
        </FullOverlay>
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  thumbnail: { width: 96, height: 96, borderRadius: radii.sm, backgroundColor: colors.sunken },
  full: { flex: 1, backgroundColor: colors.photoViewer },
}));
