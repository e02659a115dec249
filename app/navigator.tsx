import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useState } from 'react';
import { Portal } from 'react-native-paper';

import { AlertBanner } from '@/components/alerts/alert-banner';
import { AlertListener } from '@/components/alerts/alert-listener';
import { DraftWatcher } from '@/components/draft/draft-watcher';
import { guardScreen } from '@/components/recovery/crash-guard';
import { UnderOverlays } from '@/components/ui/overlay';
import { useTheme } from '@/hooks/use-theme';
import { firstScreens } from '@/lib/auth/first-screens';
import type { Routes } from '@/lib/routes';
import { useAccount, useSession } from '@/lib/session';
import { navigationTheme } from '@/lib/theme/libraries';

import AboutScreen from './about';
import AccountEditScreen from './account-edit';
import BlocksScreen from './blocks';
import DraftCategoryScreen from './draft-category';
import DraftDescriptionScreen from './draft-description';
import DraftPlaceScreen from './draft-place';
import DraftSummaryScreen from './draft-summary';
import DraftWindowScreen from './draft-window';
import EmailChangeScreen from './email-change';
import EmailConfirmScreen from './email-confirm';
import HelpScreen from './help';
import InactivePeriodScreen from './inactive-period';
import InstallerProfileScreen from './installer-profile';
import NoticesScreen from './notices';
import NotificationsScreen from './notifications';
import PasswordChangeScreen from './password-change';
import PasswordForgotScreen from './password-forgot';
import PasswordResetScreen from './password-reset';
import PrivacyScreen from './privacy';
import RequestClientScreen from './request-client';
import RequestInstallerScreen from './request-installer';
import ScheduleScreen from './schedule';
import SetupAreaScreen from './setup-area';
import SetupHoursScreen from './setup-hours';
import SetupIdentityScreen from './setup-identity';
import SetupServicesScreen from './setup-services';
import SignInScreen from './sign-in';
import SignUpDetailsScreen from './sign-up-details';
import SignUpRoleScreen from './sign-up-role';
import { TabNavigator } from './tabs/navigator';
import TermsScreen from './terms';
import TopRatedScreen from './top-rated';
import WelcomeScreen from './welcome';

const Stack = createNativeStackNavigator<Routes>();

const forgetHeading = (): void => useSession.setState({ heading: undefined });

export function Navigator(): ReactNode {
  const { colors } = useTheme();
  const role = useAccount()?.role;
  const [initialState] = useState(() => ({ routes: firstScreens() }));
  const [ready, setReady] = useState(false);
  return (
    <NavigationContainer
      theme={navigationTheme(colors)}
      initialState={initialState}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <Portal.Host>
        <UnderOverlays>
          <Stack.Navigator screenLayout={guardScreen} screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Installer" component={InstallerProfileScreen} />
            <Stack.Screen name="TopRated" component={TopRatedScreen} />
            <Stack.Screen name="Help" component={HelpScreen} />
            <Stack.Screen name="Terms" component={TermsScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            {!role && (
              <>
                <Stack.Screen name="Welcome" component={WelcomeScreen} />
                <Stack.Screen
                  name="SignIn"
                  component={SignInScreen}
                  listeners={{ beforeRemove: forgetHeading }}
                />
                <Stack.Screen name="SignUpRole" component={SignUpRoleScreen} />
                <Stack.Screen name="SignUpDetails" component={SignUpDetailsScreen} />
                <Stack.Screen name="PasswordForgot" component={PasswordForgotScreen} />
                <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
              </>
            )}
            {role && (
              <>
                <Stack.Screen
                  name="Request"
                  component={role === 'client' ? RequestClientScreen : RequestInstallerScreen}
                />
                <Stack.Screen name="Notifications" component={NotificationsScreen} />
                <Stack.Screen name="Notices" component={NoticesScreen} />
                <Stack.Screen name="Blocks" component={BlocksScreen} />
                <Stack.Screen name="EmailConfirm" component={EmailConfirmScreen} />
                <Stack.Screen name="EmailChange" component={EmailChangeScreen} />
                <Stack.Screen name="PasswordChange" component={PasswordChangeScreen} />
              </>
            )}
            {role !== 'installer' && (
              <>
                <Stack.Screen name="DraftCategory" component={DraftCategoryScreen} />
                <Stack.Screen name="DraftDescription" component={DraftDescriptionScreen} />
                <Stack.Screen name="DraftPlace" component={DraftPlaceScreen} />
                <Stack.Screen name="DraftWindow" component={DraftWindowScreen} />
                <Stack.Screen name="DraftSummary" component={DraftSummaryScreen} />
              </>
            )}
            {role === 'client' && <Stack.Screen name="AccountEdit" component={AccountEditScreen} />}
            {role === 'installer' && (
              <>
                <Stack.Screen name="SetupIdentity" component={SetupIdentityScreen} />
                <Stack.Screen name="SetupServices" component={SetupServicesScreen} />
                <Stack.Screen name="SetupArea" component={SetupAreaScreen} />
                <Stack.Screen name="SetupHours" component={SetupHoursScreen} />
                <Stack.Screen name="Schedule" component={ScheduleScreen} />
                <Stack.Screen name="InactivePeriod" component={InactivePeriodScreen} />
              </>
            )}
          </Stack.Navigator>
        </UnderOverlays>
      </Portal.Host>
      <AlertBanner />
      {ready && <AlertListener />}
      {ready && role === 'client' && <DraftWatcher />}
    </NavigationContainer>
  );
}
