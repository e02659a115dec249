import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { TabBar } from '@/components/navigation/tab-bar';
import { guardScreen } from '@/components/recovery/crash-guard';
import type { TabRoutes } from '@/lib/routes';
import { useAccount } from '@/lib/session';

import AccountTab from './account';
import ApplicationsTab from './applications';
import AvailabilityTab from './availability';
import FavouritesTab from './favourites';
import OpportunitiesTab from './opportunities';
import RequestsTab from './requests';
import SearchTab from './search';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  const isInstaller = useAccount()?.role === 'installer';
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={guardScreen}
      screenOptions={{ headerShown: false }}
    >
      {isInstaller ? (
        <>
          <Tabs.Screen name="opportunities" component={OpportunitiesTab} />
          <Tabs.Screen name="applications" component={ApplicationsTab} />
          <Tabs.Screen name="availability" component={AvailabilityTab} />
        </>
      ) : (
        <>
          <Tabs.Screen name="search" component={SearchTab} />
          <Tabs.Screen name="requests" component={RequestsTab} />
          <Tabs.Screen name="favourites" component={FavouritesTab} />
        </>
      )}
      <Tabs.Screen name="account" component={AccountTab} />
    </Tabs.Navigator>
  );
}
