/** All that a suspended account can open: the reason, its data, and the ways out. */
import type { Suspension } from '@racord/domain/schemas/trust';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useEffect } from 'react';
import { Portal } from 'react-native-paper';

import { DownloadRow } from '@/components/account/download-row';
import { LeavingRows } from '@/components/account/leaving-rows';
import { DecisionCard, Redress } from '@/components/trust/decision';
import { Wordmark } from '@/components/ui/drawings';
import { HeaderBar } from '@/components/ui/header';
import { UnderOverlays } from '@/components/ui/overlay';
import { RowGroup } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { Scroller } from '@/components/ui/scroller';
import { useTheme } from '@/hooks/use-theme';
import { useProfile } from '@/lib/api/account';
import { useAssignments } from '@/lib/requests/assignments';
import { navigationTheme } from '@/lib/theme/libraries';

const Stack = createNativeStackNavigator();

const useSuspension = (): Suspension | null | undefined => useProfile().data?.suspension;

function SuspendedScreen(): ReactNode {
  const suspension = useSuspension();
  // The suspension cancelled them, and no reply will come to take their addresses off the phone.
  useEffect(() => {
    useAssignments.setState({ requests: [] });
  }, []);
  const header = (
    <HeaderBar>
      <Wordmark />
    </HeaderBar>
  );
  return (
    <Screen header={header}>
      <Scroller>
        {suspension && (
          <DecisionCard
            notice={{ audience: 'author', action: 'suspend', label: '', ...suspension }}
          />
        )}
        <Redress />
        <RowGroup>
          <DownloadRow />
        </RowGroup>
        <LeavingRows />
      </Scroller>
    </Screen>
  );
}

/** It takes the whole navigator's place, so that no link, alert or unsent draft leads anywhere else. */
export function UnlessSuspended({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  if (!useSuspension()) return children;
  return (
    <NavigationContainer theme={navigationTheme(colors)} documentTitle={{ enabled: false }}>
      <Portal.Host>
        <UnderOverlays>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Suspended" component={SuspendedScreen} />
          </Stack.Navigator>
        </UnderOverlays>
      </Portal.Host>
    </NavigationContainer>
  );
}
