import type { Bounds, Point } from '@racord/domain/geo';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import MapView, { Circle, type LatLng, Marker, type Region } from 'react-native-maps';

import { radii, sizes, typography } from '../theme';
import { isDark } from '../theme/colors';
import { type MapProps, markerColors, zoomAt } from './map';

const MOVE_MS = 250;

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

const toRegion = ({ south, north, west, east }: Bounds): Region => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: north - south,
  longitudeDelta: east - west,
});

export function PhoneMap({
  bounds,
  focus,
  colors,
  markers = [],
  circles = [],
  still = false,
  onSettled,
}: MapProps): ReactNode {
  const map = useRef<MapView>(null);
  const { width } = useWindowDimensions();
  const scheme = isDark(colors) ? 'dark' : 'light';
  const [initialRegion] = useState(() => toRegion(bounds));
  const [readyScheme, setReadyScheme] = useState<string>();
  const ready = readyScheme === scheme;
  const { south, north, west, east } = bounds;

  useEffect(() => {
    if (ready) map.current?.animateToRegion(toRegion({ south, north, west, east }), MOVE_MS);
  }, [ready, south, north, west, east]);

  useEffect(() => {
    if (focus) map.current?.animateToRegion(toRegion(focus), MOVE_MS);
  }, [focus]);

  return (
    <View style={[StyleSheet.absoluteFill, still && styles.still]}>
      <MapView
        // Android reads `userInterfaceStyle` only when it creates the map.
        key={scheme}
        ref={map}
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion}
        userInterfaceStyle={scheme}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setReadyScheme(scheme)}
        onRegionChangeComplete={({ latitude, longitude, longitudeDelta }) =>
          onSettled?.({ lat: latitude, lng: longitude }, zoomAt(longitudeDelta, width))
        }
      >
        {circles.map(({ centre, radiusKm }, index) => (
          <Circle
            key={index}
            center={toLatLng(centre)}
            radius={radiusKm * 1000}
            strokeWidth={2}
            strokeColor={colors.brand}
            fillColor={colors.mapArea}
          />
        ))}
        {markers.map(({ id, point, text, label, hollow, onPress }) => {
          const { fill, ink } = markerColors(colors, hollow);
          return (
            <Marker
              // Android draws a marker into a bitmap, and does not redraw it for a new look.
              key={`${id} ${text} ${fill}`}
              coordinate={toLatLng(point)}
              anchor={{ x: 0.5, y: 0.5 }}
              accessibilityLabel={label}
              onPress={onPress}
            >
              <View style={[styles.marker, { borderColor: ink, backgroundColor: fill }]}>
                <Text allowFontScaling={false} style={[typography.meta, { color: ink }]}>
                  {text}
                </Text>
              </View>
            </Marker>
          );
        })}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  still: { pointerEvents: 'none' },
  marker: {
    minWidth: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 3,
  },
});
