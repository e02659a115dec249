import { QueryClientProvider } from '@tanstack/react-query';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashGuard } from '@/components/recovery/crash-guard';
import { UnlessOutdated } from '@/components/recovery/unless-outdated';
import { ThemeProvider } from '@/components/ui/theme-provider';
import { DeviceContext } from '@/context/DeviceContext';
import { WordsProvider } from '@/context/WordsContext';
import { queryClient } from '@/lib/api/cache';
import type { DeviceServices } from '@/lib/device/types';
import { useSession } from '@/lib/session';
import { startApp } from '@/lib/startup';

import { Navigator } from './navigator';
import { UnlessSuspended } from './suspended';

void preventAutoHideAsync();

export function Root({ device }: { device: DeviceServices }): ReactNode {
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
            <WordsProvider>
              <ThemeProvider>
                <CrashGuard key={person}>
                  <UnlessOutdated>
                    <UnlessSuspended>
                      <Navigator />
                    </UnlessSuspended>
                  </UnlessOutdated>
                </CrashGuard>
              </ThemeProvider>
            </WordsProvider>
          </QueryClientProvider>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
