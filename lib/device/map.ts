/** What the app asks of a map. */
import type { Bounds, Point } from '@racord/domain/geo';

import type { Palette } from '../theme/colors';

export interface MapMarker {
  id: string;
  point: Point;
  /** What the marker shows: initials, or a count. */
  text: string;
  label: string;
  onPress: () => void;
}

export interface MapCircle {
  centre: Point;
  radiusKm: number;
}

export interface MapProps {
  /** The map moves here whenever these values change. */
  bounds: Bounds;
  colors: Palette;
  markers?: MapMarker[];
  circles?: MapCircle[];
  /** A picture that takes no gestures. */
  still?: boolean;
  onSettled?: (centre: Point) => void;
}
