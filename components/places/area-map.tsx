import { boundsAround } from '@racord/domain/geo';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { AfterFirstPaint } from '@/components/ui/layout';
import { useDevice } from '@/context/DeviceContext';
import { makeStyles, useTheme } from '@/hooks/use-theme';
import type { MapCircle } from '@/lib/device/map';
import { radii } from '@/lib/theme';

const PIN_SIZE = 44;

/** A pin whose tip marks the centre of the map under it. */
export function CentrePin(): ReactNode {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.pin]}>
      <Icon name="map-marker" size={PIN_SIZE} color="brand" />
    </View>
  );
}

interface Props extends Pick<MapCircle, 'centre'> {
  label: string;
  /** Draws a circle. */
  radiusKm?: number;
  /** The centre is only approximate, so it gets no pin. */
  approximate?: boolean;
}

/** A small picture of a place. A build without maps shows nothing. */
export function AreaMap({ label, centre, radiusKm, approximate }: Props): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { Map } = useDevice();
  if (!Map) return null;
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <AfterFirstPaint>
        <Map
          colors={colors}
          still
          bounds={boundsAround(centre, Math.max(1.5, (radiusKm ?? 0) * 1.15))}
          circles={radiusKm ? [{ centre, radiusKm }] : []}
        />
      </AfterFirstPaint>
      {!approximate && <CentrePin />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    height: 168,
    overflow: 'hidden',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: PIN_SIZE * 0.84,
    pointerEvents: 'none',
  },
}));
