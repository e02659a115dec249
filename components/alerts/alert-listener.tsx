import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';

import { useDevice } from '@/context/DeviceContext';
import { useOpenAlert } from '@/hooks/use-open-alert';
import { listenForAlerts } from '@/lib/alerts/listen';
import { useAccount } from '@/lib/session';

let launchLinkFollowed = false;

/** The link that started the app stays readable, so it is handed out only once. */
async function takeLaunchLink(): Promise<string | null> {
  if (launchLinkFollowed) return null;
  launchLinkFollowed = true;
  return Linking.getInitialURL();
}

/** Connects the signed-in account to its alerts, and follows taps on notifications and mail links. */
export function AlertListener(): null {
  const device = useDevice();
  const token = useAccount()?.token;
  const open = useEffectEvent(useOpenAlert());

  useEffect(() => (token ? listenForAlerts(device, token) : undefined), [device, token]);

  useEffect(() => device.notifications.onTap((tap) => open(tap)), [device]);

  useEffect(() => {
    void takeLaunchLink().then((link) => open({ link: link ?? '' }));
    const subscription = Linking.addEventListener('url', ({ url }) => open({ link: url }));
    return () => subscription.remove();
  }, []);

  return null;
}
