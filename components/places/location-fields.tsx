import type { Point } from '@racord/domain/geo';
import { type Pin, pinInput } from '@racord/domain/schemas/location';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Field, Select } from '@/components/ui/field';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { useDevice } from '@/context/DeviceContext';
import type { Locator } from '@/hooks/use-locate';
import { useWords } from '@/hooks/use-words';
import { cityLabel, pinAt, pinOf } from '@/lib/places';
import { useOrigin } from '@/lib/search/state';

import { AreaMap } from './area-map';
import { PinMap } from './pin-map';
import { PlacePicker } from './place-picker';

interface Props {
  pin: Pin | undefined;
  radiusKm?: number;
  locator: Locator;
  /** Set once the person has tried to go on. */
  showProblem: boolean;
  onChange: (pin: Pin) => void;
}

/** Three ways to the same pin, so that one is left when location or the map does not work. */
export function LocationFields({
  pin,
  radiusKm,
  locator,
  showProblem,
  onChange,
}: Props): ReactNode {
  const { t } = useWords();
  const { Map } = useDevice();
  const origin = useOrigin();
  const [open, setOpen] = useState<'picker' | 'map'>();
  /** Where the pin was before a city moved it, for someone who only meant to correct the city. */
  const [move, setMove] = useState<{ from: Pin; to: Pin }>();
  const problem = showProblem ? pinInput.safeParse(pin).error?.issues[0]?.message : undefined;
  const close = (): void => setOpen(undefined);

  function place(next: Pin): void {
    locator.cancel();
    onChange(next);
  }

  function moveToCity(city: Pin): void {
    const to = pinOf(city);
    const wasExact = pin && pin !== move?.to;
    setMove({ to, from: wasExact ? { ...to, lat: pin.lat, lng: pin.lng } : to });
    place(to);
  }

  const canUndoMove =
    move && move.to === pin && move.from !== pin && pinInput.safeParse(move.from).success;

  return (
    <>
      <Row wrap>
        <Button
          grow
          compact
          kind="secondary"
          icon="crosshairs-gps"
          label={t('places.usePosition')}
          busy={locator.locating}
          onPress={locator.start}
        />
        {Map && (
          <Button
            grow
            compact
            kind="secondary"
            icon="map-outline"
            label={t('places.useMap')}
            onPress={() => setOpen('map')}
          />
        )}
      </Row>
      {locator.problem && (
        <Notice
          tone="warning"
          icon="crosshairs-off"
          text={t(`places.problem.${locator.problem}`)}
        />
      )}
      <Field label={t('places.city')} problem={problem}>
        <Row>
          <Select
            icon="map-marker-outline"
            label={t('places.city')}
            value={pin && cityLabel(pin)}
            placeholder={t('places.title')}
            invalid={problem !== undefined}
            onPress={() => setOpen('picker')}
          />
        </Row>
      </Field>
      {canUndoMove && (
        <Notice
          tone="neutral"
          icon="map-marker-right-outline"
          text={t('places.moved')}
          action={{ label: t('places.undoMove'), onPress: () => place(move.from) }}
        />
      )}
      {pin && (
        <AreaMap label={t('places.mapOf', { place: pin.city })} centre={pin} radiusKm={radiusKm} />
      )}
      {open === 'picker' && <PlacePicker onPick={moveToCity} onClose={close} />}
      {open === 'map' && (
        <PinMap
          start={pin ?? origin}
          onPick={(point: Point) => place(pinAt(point))}
          onClose={close}
        />
      )}
    </>
  );
}
