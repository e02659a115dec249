/** A stand-in map drawn from bundled data alone: county outlines and place names, with no tiles. */
import 'leaflet/dist/leaflet.css';

import type { Bounds } from '@racord/domain/geo';
import { allPlaces } from '@racord/domain/places/register';
import type { FeatureCollection } from 'geojson';
import {
  circle,
  type DivIcon,
  divIcon,
  geoJSON,
  type LayerGroup,
  layerGroup,
  map as createMap,
  type Map as LeafletMap,
  marker,
} from 'leaflet';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';

import { type MapProps, markerColors } from '@/lib/device/map';
import { sizes } from '@/lib/theme';

import outlines from './county-outlines.json';

const MOST_NAMES = 24;

function textIcon(text: string, className: string, iconSize: [number, number]): DivIcon {
  const html = document.createElement('span');
  html.textContent = text;
  return divIcon({ html, className, iconSize });
}

/** Names the largest places in view, leaving out any that would overlap a larger one. */
function namePlaces(map: LeafletMap, names: LayerGroup): void {
  const view = map.getBounds();
  const inView = allPlaces()
    .filter((place) => view.contains([place.lat, place.lng]))
    .sort((a, b) => b.population - a.population);
  const taken: { x: number; y: number }[] = [];
  names.clearLayers();
  for (const place of inView.slice(0, MOST_NAMES)) {
    const spot = map.latLngToContainerPoint(place);
    if (taken.some(({ x, y }) => Math.abs(x - spot.x) < 80 && Math.abs(y - spot.y) < 24)) continue;
    taken.push(spot);
    marker(place, {
      icon: textIcon(place.name, 'map-place', [0, 0]),
      interactive: false,
      keyboard: false,
    }).addTo(names);
  }
}

export function OutlineMap({
  bounds,
  focus,
  colors,
  markers,
  circles,
  still = false,
  onSettled,
}: MapProps): ReactNode {
  const frame = useRef<HTMLDivElement>(null);
  const leaflet = useRef<LeafletMap>(undefined);
  const { south, north, west, east } = bounds;
  const report = useEffectEvent((map: LeafletMap) =>
    onSettled?.({ lat: map.getCenter().lat, lng: map.getCenter().lng }, map.getZoom()),
  );
  const fit = useEffectEvent((box: Bounds = bounds) => {
    // A screen that is under another has no size.
    if (frame.current?.clientWidth)
      leaflet.current?.invalidateSize().fitBounds(
        [
          [box.south, box.west],
          [box.north, box.east],
        ],
        { animate: false },
      );
  });

  useEffect(() => {
    if (!frame.current) return;
    const map = createMap(frame.current, {
      attributionControl: false,
      zoomControl: !still,
      zoomSnap: 0,
      zoomAnimation: false,
      maxZoom: 17,
    });
    geoJSON(outlines as FeatureCollection, {
      interactive: false,
      style: {
        color: colors.icon,
        opacity: 0.5,
        weight: 1,
        fillColor: colors.sunken,
        fillOpacity: 1,
      },
    }).addTo(map);
    const names = layerGroup().addTo(map);
    map.on('moveend', () => {
      namePlaces(map, names);
      report(map);
    });
    leaflet.current = map;
    const resizes = new ResizeObserver(() => fit());
    resizes.observe(frame.current);
    return () => {
      resizes.disconnect();
      // After a resize Leaflet fires a late `moveend`, even on a map that is gone.
      map.off('moveend').remove();
    };
  }, [still, colors]);

  useEffect(() => fit(), [south, north, west, east]);

  useEffect(() => {
    if (focus) fit(focus);
  }, [focus]);

  useEffect(() => {
    if (!leaflet.current) return;
    const drawn = layerGroup().addTo(leaflet.current);
    for (const { centre, radiusKm } of circles ?? []) {
      circle(centre, {
        radius: radiusKm * 1000,
        color: colors.brand,
        weight: 2,
        fillColor: colors.mapArea,
        fillOpacity: 1,
        interactive: false,
      }).addTo(drawn);
    }
    for (const { point, text, label, hollow, onPress } of markers ?? []) {
      const { fill, ink } = markerColors(colors, hollow);
      const pin = marker(point, {
        icon: textIcon(text, 'map-marker', [sizes.target, sizes.target]),
        zIndexOffset: 1000,
      });
      pin
        .on('click', onPress)
        .on('add', () => {
          const element = pin.getElement();
          element?.setAttribute('aria-label', label);
          Object.assign(element?.style ?? {}, { background: fill, color: ink, borderColor: ink });
        })
        .addTo(drawn);
    }
    return () => void drawn.remove();
  }, [markers, circles, colors]);

  return (
    <div
      ref={frame}
      inert={still}
      style={{
        position: 'absolute',
        inset: 0,
        zIndex: 0,
        background: colors.border,
        color: colors.secondary,
      }}
    />
  );
}
