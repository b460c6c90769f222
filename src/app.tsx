import { NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useMemo, useState } from 'react';

import { AppEffects } from '@/app-effects';
import { UiProviders } from '@/components/ui-providers';
import { useDevicePreferences } from '@/lib/device-preferences';
import { linking } from '@/navigation/linking';
import { RootNavigator } from '@/navigation/root-navigator';
import { type Services, ServicesProvider } from '@/services/services';
import { DataProviders } from '@/sync/data-providers';
import { useAppFonts } from '@/theme/use-app-fonts';
import { useNavigationTheme } from '@/theme/use-navigation-theme';

void preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const areFontsLoaded = useAppFonts();
  return (
    <ServicesProvider value={services}>
      <DataProviders>
        <UiProviders>{areFontsLoaded && <Navigation />}</UiProviders>
      </DataProviders>
    </ServicesProvider>
  );
}

function Navigation() {
  const theme = useNavigationTheme();
  const [isReady, setIsReady] = useState(false);
  const { hasSeenOnboarding } = useDevicePreferences().preferences;
  // A link on first launch must not skip the disclaimer.
  const linkingOptions = useMemo(
    () => ({ ...linking, enabled: hasSeenOnboarding }),
    [hasSeenOnboarding],
  );

  function handleReady() {
    setIsReady(true);
    hideSplashScreen();
  }

  return (
    <NavigationContainer theme={theme} linking={linkingOptions} onReady={handleReady}>
      <RootNavigator />
      {isReady && <AppEffects />}
    </NavigationContainer>
  );
}
