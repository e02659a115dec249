import { formatPhone } from '@racord/domain/phone';
import { Linking } from 'react-native';

import { i18n } from './i18n';
import { showToast } from './toasts';

/** Opens the dialer with the number filled in. The person places the call. */
export function dial(phone: string): void {
  Linking.openURL(`tel:${phone}`).catch(() =>
    showToast(i18n.t('common.noDialer', { phone: formatPhone(phone) })),
  );
}
