import { boundsAround, type Point } from '@racord/domain/geo';
import { isInRomania } from '@racord/domain/places/border';
import { movePin, type NamedPin } from '@racord/domain/places/moved-pin';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { FullOverlay } from '@/components/ui/overlay';
import { Text } from '@/components/ui/text';
import { useDevice } from '@/context/DeviceContext';
import { useTheme } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { cityLabel, ROMANIA } from '@/lib/places';

import { CentrePin } from './area-map';

const STREETS_KM = 1.5;

interface Props {
  /** The pin so far. A short move keeps its town. */
  pin: NamedPin | undefined;
  start: Point | undefined;
  /** Set when `start` is only a rough position: how far off it may be, and the words for that. */
  doubt?: { radiusKm: number; text: string };
  onPick: (pin: NamedPin) => void;
  onClose: () => void;
}

/** The map moves under a fixed pin. */
export function PinMap({ pin, start, doubt, onPick, onClose }: Props): ReactNode {
  const { colors } = useTheme();
  const { t } = useWords();
  const { Map } = useDevice();
  const [view] = useState(() => ({
    bounds: start
      ? boundsAround(start, Math.max(STREETS_KM, doubt?.radiusKm ?? 0))
      : boundsAround(ROMANIA.centre, ROMANIA.radiusKm),
    circles: start && doubt ? [{ centre: start, radiusKm: doubt.radiusKm }] : [],
  }));
  const [centre, setCentre] = useState<Point>(start ?? ROMANIA.centre);
  const inRomania = isInRomania(centre);
  const moved = movePin(pin, centre);
  return (
    <FullOverlay
      title={t('places.pinTitle')}
      onClose={onClose}
      footer={
        <>
          <Column aria-live="polite">
            <Text variant="cardTitle" color={inRomania ? 'ink' : 'error'}>
              {inRomania ? cityLabel(moved) : t('field.outside_romania')}
            </Text>
            {doubt && <Text tone="warning">{doubt.text}</Text>}
            <Text color="secondary">{t('places.pinHint')}</Text>
          </Column>
          <Button
            label={t('places.pinConfirm')}
            disabled={!inRomania}
            onPress={() => {
              onPick(moved);
              onClose();
            }}
          />
        </>
      }
    >
      {Map && <Map colors={colors} {...view} onSettled={setCentre} />}
      <CentrePin />
    </FullOverlay>
  );
}
