import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { Text } from 'react-native';

import { UiProviders } from '@/components/ui-providers';
import { ServicesProvider } from '@/services/services';

import { createFakeServices, TEST_START_TIME } from './render-app';

const Stack = createNativeStackNavigator();
const initialState = { index: 1, routes: [{ name: 'Previous' }, { name: 'Subject' }] };

function PreviousScreen() {
  return <Text>Previous screen</Text>;
}

/** Renders `Subject` as a stack screen above "Previous screen", on fake services and timers. */
export async function renderComponent(Subject: ComponentType): Promise<void> {
  jest.useFakeTimers({ now: TEST_START_TIME });
  render(
    <ServicesProvider value={createFakeServices()}>
      <UiProviders>
        <NavigationContainer initialState={initialState}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Previous" component={PreviousScreen} />
            <Stack.Screen name="Subject" component={Subject} />
          </Stack.Navigator>
        </NavigationContainer>
      </UiProviders>
    </ServicesProvider>,
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
}
