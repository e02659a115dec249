import { boundsAround, type Point } from '@racord/domain/geo';
import { isInRomania } from '@racord/domain/places/border';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { FullOverlay } from '@/components/ui/overlay';
import { Text } from '@/components/ui/text';
import { useDevice } from '@/context/DeviceContext';
import { useTheme } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { cityLabel, pinAt, ROMANIA } from '@/lib/places';

import { CentrePin } from './area-map';

interface Props {
  start: Point | undefined;
  onPick: (point: Point) => void;
  onClose: () => void;
}

/** The map moves under a fixed pin. */
export function PinMap({ start, onPick, onClose }: Props): ReactNode {
  const { colors } = useTheme();
  const { t } = useWords();
  const { Map } = useDevice();
  const [bounds] = useState(() =>
    start ? boundsAround(start, 1.5) : boundsAround(ROMANIA.centre, ROMANIA.radiusKm),
  );
  const [centre, setCentre] = useState<Point>(start ?? ROMANIA.centre);
  const inRomania = isInRomania(centre);
  return (
    <FullOverlay
      title={t('places.pinTitle')}
      onClose={onClose}
      footer={
        <>
          <Column aria-live="polite">
            <Text variant="cardTitle" color={inRomania ? 'ink' : 'error'}>
              {inRomania ? cityLabel(pinAt(centre)) : t('field.outside_romania')}
            </Text>
            <Text color="secondary">{t('places.pinHint')}</Text>
          </Column>
          <Button
            label={t('places.pinConfirm')}
            disabled={!inRomania}
            onPress={() => {
              onPick(centre);
              onClose();
            }}
          />
        </>
      }
    >
      {Map && <Map colors={colors} bounds={bounds} onSettled={setCentre} />}
      <CentrePin />
    </FullOverlay>
  );
}
