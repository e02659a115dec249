import type { Point } from '@racord/domain/geo';
import { isInRomania } from '@racord/domain/places/border';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

export type LocationProblem = 'denied' | 'abroad' | 'silent';

/** On Android a request pauses the app even when it shows nothing, which reconnects the socket. */
async function mayLocate(): Promise<boolean> {
  if ((await getForegroundPermissionsAsync()).granted) return true;
  return (await requestForegroundPermissionsAsync()).granted;
}

export async function readPosition(): Promise<Point | LocationProblem> {
  try {
    if (!(await mayLocate())) return 'denied';
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Balanced });
    const position = { lat: coords.latitude, lng: coords.longitude };
    return isInRomania(position) ? position : 'abroad';
  } catch {
    return 'silent';
  }
}
