import type { Point } from '@racord/domain/geo';
import { isInRomania } from '@racord/domain/places/border';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

export type LocationProblem = 'denied' | 'abroad' | 'silent';

/** A position that does not say how good it is counts as rough. */
const UNSTATED_ACCURACY_M = 1000;

export interface Position extends Point {
  /** How far off it may be. */
  accuracyM: number;
}

interface PositionOptions {
  /** Good enough to find a house, at the cost of time and battery. */
  precise: boolean;
  /** Only then may Android ask the person to switch location on. */
  askedFor: boolean;
  /** Called once the permission prompt, if there was one, has been answered. */
  onAllowed: () => void;
}

/** On Android a request pauses the app even when it shows nothing, which reconnects the socket. */
async function mayLocate(): Promise<boolean> {
  if ((await getForegroundPermissionsAsync()).granted) return true;
  return (await requestForegroundPermissionsAsync()).granted;
}

export async function readPosition({
  precise,
  askedFor,
  onAllowed,
}: PositionOptions): Promise<Position | LocationProblem> {
  try {
    if (!(await mayLocate())) return 'denied';
    onAllowed();
    const { coords } = await getCurrentPositionAsync({
      accuracy: precise ? Accuracy.High : Accuracy.Balanced,
      mayShowUserSettingsDialog: askedFor,
    });
    const point = { lat: coords.latitude, lng: coords.longitude };
    return isInRomania(point)
      ? { ...point, accuracyM: coords.accuracy ?? UNSTATED_ACCURACY_M }
      : 'abroad';
  } catch {
    return 'silent';
  }
}
