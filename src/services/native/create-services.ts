import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { PROVIDER_GOOGLE } from 'react-native-maps';

import { systemClock } from '../clock';
import type { Services } from '../services';
import { createLocationService } from './location';
import { createMapService } from './map';
import { systemOAuthBrowser } from './oauth-browser';
import { nativePhotoService } from './photos';
import { systemShareService } from './share';
import { secureTokenStorage } from './token-storage';

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    clock: systemClock,
    location: createLocationService(),
    map: createMapService(PROVIDER_GOOGLE),
    oauthBrowser: systemOAuthBrowser,
    photos: nativePhotoService,
    share: systemShareService,
    tokenStorage: secureTokenStorage,
    SheetTextInput: BottomSheetTextInput,
  };
}
