/** What the app asks of a map. */
import type { Bounds, Point } from '@racord/domain/geo';

import type { Palette } from '../theme/colors';

export interface MapMarker {
  id: string;
  point: Point;
  /** What the marker shows: initials, or a count. */
  text: string;
  label: string;
  /** Drawn as an outline, to tell it from the others. */
  hollow?: boolean;
  onPress: () => void;
}

export interface MapCircle {
  centre: Point;
  radiusKm: number;
}

export interface MapProps {
  /** The map moves here whenever these values change. */
  bounds: Bounds;
  /** The map also moves here each time a new object is given, even with the same values. */
  focus?: Bounds;
  colors: Palette;
  markers?: MapMarker[];
  circles?: MapCircle[];
  /** A picture that takes no gestures. */
  still?: boolean;
  /** At zoom 0 the world is 256 points wide, and each step doubles that. */
  onSettled?: (centre: Point, zoom: number) => void;
}

/** The zoom at which so many degrees of longitude fill this width. */
export const zoomAt = (degrees: number, width: number): number =>
  Math.log2((360 / degrees) * (width / 256));

export function markerColors(colors: Palette, hollow = false): { fill: string; ink: string } {
  return hollow
    ? { fill: colors.surface, ink: colors.brand }
    : { fill: colors.brand, ink: colors.onBrand };
}
