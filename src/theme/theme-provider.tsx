import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { useDevicePreferences } from '@/lib/device-preferences';

import { createPaperTheme } from './paper-theme';
import { themes } from './themes';
import { ThemeContext } from './use-theme';

export function ThemeProvider({ children }: PropsWithChildren) {
  const { preferences } = useDevicePreferences();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[preferences.theme === 'system' ? systemScheme : preferences.theme];
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
