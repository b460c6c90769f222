import { NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useState } from 'react';

import { AppEffects } from '@/app-effects';
import { UiProviders } from '@/components/ui-providers';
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

  function handleReady() {
    setIsReady(true);
    hideSplashScreen();
  }

  return (
    <NavigationContainer theme={theme} linking={linking} onReady={handleReady}>
      <RootNavigator />
      {isReady && <AppEffects />}
    </NavigationContainer>
  );
}
