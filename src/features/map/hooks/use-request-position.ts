import * as Linking from 'expo-linking';

import { useToast } from '@/components/toast';
import type { Point } from '@/lib/geometry';
import { useServices } from '@/services/services';

/** Returns a function that asks for permission if needed, and explains a missing position. */
export function useRequestPosition(): () => Promise<Point | null> {
  const { location } = useServices();
  const showToast = useToast();

  return async () => {
    const permission = location.getState().position
      ? 'granted'
      : await location.requestPermission();
    const { position } = location.getState();
    if (permission !== 'granted') {
      showToast({
        tone: 'info',
        title: 'Location is off',
        message: 'Allow it in your phone’s settings to see parking near you.',
        action: { label: 'Settings', onPress: () => void Linking.openSettings() },
      });
    } else if (!position) {
      showToast({
        tone: 'info',
        title: 'Finding your location',
        message: 'If this takes long, check that precise location is on.',
      });
    }
    return position;
  };
}
