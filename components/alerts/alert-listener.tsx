import { useEffect, useEffectEvent } from 'react';

import { useDevice } from '@/context/DeviceContext';
import { useOpenAlert } from '@/hooks/use-open-alert';
import { listenForAlerts } from '@/lib/alerts/listen';
import { onAlertTap } from '@/lib/alerts/taps';
import { useSentApplications } from '@/lib/api/applications';
import { useAccount } from '@/lib/session';

/** Connects the signed-in account to its alerts, and follows taps on notifications and mail links. */
export function AlertListener(): null {
  const device = useDevice();
  const { token, isPublished = false } = useAccount() ?? {};
  const open = useEffectEvent(useOpenAlert());

  useEffect(() => (token ? listenForAlerts(device, token) : undefined), [device, token]);

  useEffect(() => onAlertTap(device.notifications, (tap) => open(tap)), [device]);

  // Loaded whichever tab is open, so that accepted work is saved before the signal goes.
  useSentApplications('to_do', isPublished);

  return null;
}
