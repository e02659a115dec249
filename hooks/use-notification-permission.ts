import { useQuery } from '@tanstack/react-query';
import { Linking } from 'react-native';

import { useDevice } from '@/context/DeviceContext';
import { usePreferences } from '@/lib/preferences';

interface NotificationPermission {
  missing: boolean;
  /** Shows the system's prompt the first time only. */
  offerOnce: () => void;
  /** Shows the prompt, or the phone's settings once the system no longer asks. */
  fix: () => void;
}

export function useNotificationPermission(): NotificationPermission {
  const { notifications } = useDevice();
  // Never fresh, so that it is read again on each return from the phone's settings.
  const { data: permission = 'granted', refetch } = useQuery({
    queryKey: ['notification-permission'],
    queryFn: notifications.permission,
    networkMode: 'always',
    staleTime: 0,
  });

  async function ask(): Promise<void> {
    usePreferences.setState({ askedToNotify: true });
    await notifications.askPermission();
    await refetch();
  }

  return {
    missing: permission !== 'granted',
    offerOnce() {
      if (!usePreferences.getState().askedToNotify) void ask();
    },
    fix: () => void (permission === 'blocked' ? Linking.openSettings() : ask()),
  };
}
