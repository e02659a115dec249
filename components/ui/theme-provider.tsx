import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ComponentProps, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { useDevice } from '@/context/DeviceContext';
import { ThemeContext } from '@/context/ThemeContext';
import { useThemeChoice } from '@/lib/preferences';
import { themes } from '@/lib/theme/colors';
import { paperTheme } from '@/lib/theme/libraries';

import type { IconName } from './icon';

/** Paper would otherwise present each icon inside a button as an image with no name. */
const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => (
    <MaterialCommunityIcons aria-hidden name={name as IconName} size={size} color={color} />
  ),
};

/** Gives the app, Paper and the system's own parts the theme that was chosen, or the phone's. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { setColorScheme } = useDevice();
  const choice = useThemeChoice();
  const phones = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[choice === 'system' ? phones : choice];
  const barIcons = theme.dark ? 'light' : 'dark';

  useEffect(() => {
    setColorScheme(choice === 'system' ? 'unspecified' : choice);
  }, [choice, setColorScheme]);
  // The root view shows behind the keyboard and between screens.
  useEffect(() => void setBackgroundColorAsync(theme.colors.canvas), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={barIcons} />
      <NavigationBar style={barIcons} />
      <PaperProvider theme={paperTheme(theme)} settings={PAPER_SETTINGS}>
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}
