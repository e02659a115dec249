import { QueryClientProvider } from '@tanstack/react-query';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/ui/toast-host';
import { DeviceContext } from '@/context/DeviceContext';
import { useTheme } from '@/hooks/use-theme';
import { queryClient } from '@/lib/api/cache';
import type { DeviceServices } from '@/lib/device/types';
import { useSession } from '@/lib/session';
import { startApp } from '@/lib/startup';
import { paperTheme } from '@/lib/theme/libraries';

import { Navigator } from './navigator';

void preventAutoHideAsync();

export function Root({ device }: { device: DeviceServices }): ReactNode {
  const { colors } = useTheme();
  const [started, setStarted] = useState(false);
  // Each change of person gets a new navigator, so that no screen outlives its account.
  const person = useSession(
    ({ account, expired }) => account?.id ?? (expired ? 'expired' : 'guest'),
  );

  useEffect(() => {
    void startApp(device).then(() => {
      setStarted(true);
      hide();
    });
  }, [device]);

  if (!started) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DeviceContext value={device}>
          <QueryClientProvider client={queryClient}>
            <PaperProvider theme={paperTheme(colors)}>
              <StatusBar style="dark" />
              <Navigator key={person} />
              <ToastHost />
            </PaperProvider>
          </QueryClientProvider>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
