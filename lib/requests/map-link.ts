import type { Point } from '@racord/domain/geo';
import { Linking, Platform } from 'react-native';

import { i18n } from '../i18n';
import { showToast } from '../toasts';

/**
 * Android offers a `geo:` link to every map app, and it takes `q` to draw a pin there. iOS gives
 * `geo:` to none, and opens Maps for its own address, where `q` only names the pin at `ll`.
 */
function mapLink({ lat, lng }: Point, label: string): string {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?ll=${lat},${lng}&q=${encodeURIComponent(label)}`
    : `geo:${lat},${lng}?q=${lat},${lng}`;
}

/** Hands a pin to the phone's map app. */
export function openInMaps(pin: Point, label: string): void {
  Linking.openURL(mapLink(pin, label)).catch(() => showToast(i18n.t('contact.noMapApp')));
}
