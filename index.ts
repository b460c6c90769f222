// joi needs the globals that Expo installs.
import 'expo';

import { registerApp } from '@/register-app';
import { createNativeServices } from '@/services/native/create-services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');
}

registerApp(createNativeServices(apiUrl));
