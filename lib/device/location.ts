import type { Point } from '@racord/domain/geo';
import { isInRomania } from '@racord/domain/places/border';
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

export type LocationProblem = 'denied' | 'abroad' | 'silent';

export async function readPosition(): Promise<Point | LocationProblem> {
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return 'denied';
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Balanced });
    const position = { lat: coords.latitude, lng: coords.longitude };
    return isInRomania(position) ? position : 'abroad';
  } catch {
    return 'silent';
  }
}
