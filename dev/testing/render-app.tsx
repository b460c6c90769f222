import AsyncStorage from '@react-native-async-storage/async-storage';
import { render } from '@testing-library/react-native';
import { Linking, TextInput } from 'react-native';

import { App } from '@/app';
import { saveDevicePreferences } from '@/lib/device-preferences-storage';
import { systemClock } from '@/services/clock';
import { houseAdService } from '@/services/house-ads';
import type { Services } from '@/services/services';

import { createFakeBillingService } from '../fakes/billing';
import { createFakeLocationService } from '../fakes/location';
import { fakeMapService } from '../fakes/map';
import { createFakeOAuthBrowser } from '../fakes/oauth-browser';
import { createFakePhotoService } from '../fakes/photos';
import { createFakePushService } from '../fakes/push';
import { createFakeShareService } from '../fakes/share';
import { createMemoryTokenStorage, createUnsignedToken } from '../fakes/token-storage';
import { type FakeResponses, installFakeApi } from './fake-api';

/** Monday 2027-01-11 14:14 in Madison, as in the server's tests. */
export const TEST_START_TIME = Date.parse('2027-01-11T20:14:00Z');
export const TEST_ACCOUNT_ID = '00000000-0000-4000-8000-000000000001';

interface RenderAppOptions {
  /** A path of src/navigation/linking.ts. */
  path?: string;
  isSignedIn?: boolean;
  hasSeenOnboarding?: boolean;
  responses?: FakeResponses;
  services?: Partial<Services>;
}

export function createFakeServices(isSignedIn = false) {
  const token = isSignedIn ? createUnsignedToken(TEST_ACCOUNT_ID) : null;
  return {
    apiUrl: 'http://127.0.0.1:8000',
    ads: houseAdService,
    billing: createFakeBillingService(),
    clock: systemClock,
    location: createFakeLocationService(),
    map: fakeMapService,
    oauthBrowser: createFakeOAuthBrowser(),
    photos: createFakePhotoService(),
    push: createFakePushService({ clock: systemClock }),
    share: createFakeShareService(),
    tokenStorage: createMemoryTokenStorage(token),
    SheetTextInput: TextInput,
  } satisfies Services;
}

/** Renders the whole app on fake services and fake timers. Query it with `findBy*`. */
export async function renderApp({
  path = '',
  isSignedIn = false,
  hasSeenOnboarding = true,
  responses = {},
  services,
}: RenderAppOptions = {}) {
  jest.useFakeTimers({ now: TEST_START_TIME });
  await AsyncStorage.clear();
  await saveDevicePreferences({ hasSeenOnboarding });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`evenside://${path.replace(/^\//, '')}`);

  const requests = installFakeApi(responses);
  const fakes = createFakeServices(isSignedIn);
  render(<App services={{ ...fakes, ...services }} />);
  return { requests, fakes };
}
