import { movePin, type NamedPin } from '@racord/domain/places/moved-pin';
import { pinInput } from '@racord/domain/schemas/location';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Field, Select } from '@/components/ui/field';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { useDevice } from '@/context/DeviceContext';
import { useLocate } from '@/hooks/use-locate';
import { useWords } from '@/hooks/use-words';
import type { Position } from '@/lib/device/location';
import { cityLabel, pinOf } from '@/lib/places';
import { useOrigin } from '@/lib/search/state';

import { AreaMap } from './area-map';
import { PinMap } from './pin-map';
import { PlacePicker } from './place-picker';

/** A position that may be further off than this could be another street, or another village. */
const TRUSTED_ACCURACY_M = 200;

interface Props {
  pin: NamedPin | undefined;
  radiusKm?: number;
  /** Set once the person has tried to go on. */
  showProblem: boolean;
  onChange: (pin: NamedPin) => void;
}

const isAt = (pin: NamedPin | undefined, other: NamedPin | undefined): boolean =>
  pin?.lat === other?.lat && pin?.lng === other?.lng;

/** Three ways to the same pin, so that one is left when location or the map does not work. */
export function LocationFields({ pin, radiusKm, showProblem, onChange }: Props): ReactNode {
  const { t, format } = useWords();
  const { Map } = useDevice();
  const navigation = useNavigation();
  const origin = useOrigin();
  const [open, setOpen] = useState<'picker' | 'map'>();
  /** A position that becomes the pin only once the person has checked it. */
  const [rough, setRough] = useState<Position>();
  /** Where the pin was before a city moved it, for someone who only meant to correct the city. */
  const [move, setMove] = useState<{ from: NamedPin; to: NamedPin }>();
  const problem = showProblem ? pinInput.safeParse(pin).error?.issues[0]?.message : undefined;

  const locator = useLocate(
    (position) => {
      if (position.accuracyM <= TRUSTED_ACCURACY_M) onChange(movePin(pin, position));
      else {
        setRough(position);
        setOpen(Map ? 'map' : 'picker');
      }
    },
    undefined,
    { precise: true },
  );
  // A position that comes after the person has gone on must not move their pin.
  useEffect(() => navigation.addListener('blur', locator.cancel), [navigation, locator.cancel]);

  function show(overlay: typeof open): void {
    locator.cancel();
    setRough(undefined);
    setOpen(overlay);
  }

  function moveToCity(city: NamedPin): void {
    const to = { ...pinOf(city), locality: city.locality };
    const wasExact = pin && !isAt(pin, move?.to);
    setMove({ to, from: wasExact ? { ...to, lat: pin.lat, lng: pin.lng } : to });
    onChange(to);
  }

  const close = (): void => show(undefined);
  const canUndoMove =
    move && isAt(pin, move.to) && !isAt(pin, move.from) && pinInput.safeParse(move.from).success;
  const roughKm = (rough?.accuracyM ?? 0) / 1000;
  const doubt = rough && {
    radiusKm: roughKm,
    text: t('position.rough', { distance: format.distance(roughKm) }),
  };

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
            onPress={() => show('map')}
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
            value={pin && cityLabel(pinOf(pin))}
            placeholder={t('places.title')}
            invalid={problem !== undefined}
            onPress={() => show('picker')}
          />
        </Row>
      </Field>
      {canUndoMove && (
        <Notice
          tone="neutral"
          icon="map-marker-right-outline"
          text={t('places.moved')}
          action={{ label: t('places.undoMove'), onPress: () => onChange(move.from) }}
        />
      )}
      {pin && (
        <AreaMap label={t('places.mapOf', { place: pin.city })} centre={pin} radiusKm={radiusKm} />
      )}
      {open === 'picker' && (
        <PlacePicker
          lead={doubt && <Notice tone="warning" icon="crosshairs-question" text={doubt.text} />}
          near={rough ?? pin}
          onPick={moveToCity}
          onClose={close}
        />
      )}
      {open === 'map' && (
        <PinMap
          pin={pin}
          start={rough ?? pin ?? origin}
          doubt={doubt}
          onPick={onChange}
          onClose={close}
        />
      )}
    </>
  );
}
