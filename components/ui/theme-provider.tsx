import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { useDevice } from '@/context/DeviceContext';
import { ThemeContext } from '@/context/ThemeContext';
import { useThemeChoice } from '@/lib/preferences';
import { themes } from '@/lib/theme/colors';
import { paperTheme } from '@/lib/theme/libraries';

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
      <PaperProvider theme={paperTheme(theme)}>{children}</PaperProvider>
    </ThemeContext>
  );
}
