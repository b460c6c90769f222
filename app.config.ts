import path from 'node:path';

import type { ConfigContext, ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.evenside';
const ACCENT_COLOR = '#5E6AD2';
const LIGHT_BACKGROUND = '#E4E8F0';
const DARK_BACKGROUND = '#010102';
const CAMERA_PERMISSION = 'Evenside uses the camera to photograph your parking tickets.';

export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  // dev/phone re-exports this function from another project root.
  const getAssetPath = (fileName: string) =>
    path.relative(projectRoot, path.join(__dirname, 'assets', fileName));

  return {
    name: 'Evenside',
    slug: 'evenside',
    version: '1.2.0',
    scheme: 'evenside',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      // Lets a meter reminder through a Focus, such as Sleep.
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon.png'),
        monochromeImage: getAssetPath('monochrome-icon.png'),
        backgroundColor: ACCENT_COLOR,
      },
      // Without it, Android 12 and later may deliver a meter reminder late.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    },
    plugins: [
      '@react-native-vector-icons/ionicons',
      'expo-background-task',
      'expo-localization',
      [
        'expo-camera',
        {
          cameraPermission: CAMERA_PERMISSION,
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: 'Evenside attaches the photos you choose to your parking tickets.',
          cameraPermission: CAMERA_PERMISSION,
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Evenside uses your location to show parking near you and to place your reports.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-notifications', { icon: getAssetPath('notification-icon.png'), color: ACCENT_COLOR }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: getAssetPath('splash-icon.png'),
          imageWidth: 112,
          backgroundColor: LIGHT_BACKGROUND,
          dark: { image: getAssetPath('splash-icon.png'), backgroundColor: DARK_BACKGROUND },
        },
      ],
      [
        'react-native-maps',
        {
          iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
          androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
        },
      ],
    ],
    extra: { hasIosMapsKey: Boolean(process.env.GOOGLE_MAPS_IOS_API_KEY) },
  };
}
