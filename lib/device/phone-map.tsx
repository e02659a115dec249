import type { Bounds, Point } from '@racord/domain/geo';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import MapView, { Circle, type LatLng, Marker, type Region } from 'react-native-maps';

import { radii, sizes, typography } from '../theme';
import type { MapProps } from './map';

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

const toRegion = ({ south, north, west, east }: Bounds): Region => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: north - south,
  longitudeDelta: east - west,
});

export function PhoneMap({
  bounds,
  colors,
  markers = [],
  circles = [],
  still = false,
  onSettled,
}: MapProps): ReactNode {
  const map = useRef<MapView>(null);
  const [initialRegion] = useState(() => toRegion(bounds));
  const [ready, setReady] = useState(false);
  const { south, north, west, east } = bounds;

  useEffect(() => {
    if (ready) map.current?.animateToRegion(toRegion({ south, north, west, east }), 250);
  }, [ready, south, north, west, east]);

  return (
    <View style={[StyleSheet.absoluteFill, still && styles.still]}>
      <MapView
        ref={map}
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion}
        userInterfaceStyle="light"
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setReady(true)}
        onRegionChangeComplete={({ latitude, longitude }) =>
          onSettled?.({ lat: latitude, lng: longitude })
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
        {markers.map(({ id, point, text, label, onPress }) => (
          <Marker
            // Android draws a marker into a bitmap, and does not redraw it for a new text.
            key={`${id} ${text}`}
            coordinate={toLatLng(point)}
            anchor={{ x: 0.5, y: 0.5 }}
            accessibilityLabel={label}
            onPress={onPress}
          >
            <View
              style={[
                styles.marker,
                { borderColor: colors.onBrand, backgroundColor: colors.brand },
              ]}
            >
              <Text allowFontScaling={false} style={[typography.meta, { color: colors.onBrand }]}>
                {text}
              </Text>
            </View>
          </Marker>
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  still: { pointerEvents: 'none' },
  marker: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 3,
  },
});
