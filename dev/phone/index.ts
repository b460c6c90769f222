// joi needs the globals that Expo installs.
import 'expo';

import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { PROVIDER_DEFAULT } from 'react-native-maps';

import { registerApp } from '@/register-app';
import { createNativeServices } from '@/services/native/create-services';
import { createMapService } from '@/services/native/map';

import { createFakeBillingService } from '../fakes/billing';

const metroHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const services = createNativeServices(`http://${metroHost}:8000`);

// An iOS build includes the Google provider only when it has a key.
const canUseGoogleMaps = Platform.OS !== 'ios' || Constants.expoConfig?.extra?.hasIosMapsKey;

registerApp({
  ...services,
  billing: createFakeBillingService(),
  map: canUseGoogleMaps ? services.map : createMapService(PROVIDER_DEFAULT),
});
