import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import type { Point } from './geometry';

export type TravelMode = 'driving' | 'walking';

const APPLE_DIRECTION_FLAGS: Record<TravelMode, string> = { driving: 'd', walking: 'w' };

/** Hands `destination` to the system maps app. Both URLs open a web page where it is missing. */
export async function openDirections(
  destination: Point,
  mode: TravelMode = 'driving',
): Promise<void> {
  const coordinates = `${destination.lat.toFixed(6)},${destination.lng.toFixed(6)}`;
  await Linking.openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${coordinates}&dirflg=${APPLE_DIRECTION_FLAGS[mode]}`
      : `https://www.google.com/maps/dir/?api=1&destination=${coordinates}&travelmode=${mode}`,
  );
}
