import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { openDirections } from './open-directions';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

test('openDirections passes the destination and travel mode to the system maps app', async () => {
  await openDirections({ lat: 43.0747, lng: -89.3842 }, 'walking');

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=43.074700,-89.384200&dirflg=w',
      android:
        'https://www.google.com/maps/dir/?api=1&destination=43.074700,-89.384200&travelmode=walking',
    }),
  );
});
