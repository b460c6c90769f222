import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DevicePreferencesProvider } from '@/lib/device-preferences';
import { ThemeProvider } from '@/theme/theme-provider';

import { ConfirmProvider } from './confirm';
import { SheetProvider } from './sheet-provider';
import { ToastProvider } from './toast';

/** Sheet content renders here, so every context that a sheet reads must be provided above. */
export function UiProviders({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <DevicePreferencesProvider>
          <ThemeProvider>
            <ToastProvider>
              <ConfirmProvider>
                <SheetProvider>{children}</SheetProvider>
              </ConfirmProvider>
            </ToastProvider>
          </ThemeProvider>
        </DevicePreferencesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
