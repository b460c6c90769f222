import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { PROVIDER_GOOGLE } from 'react-native-maps';

import { systemClock } from '../clock';
import { houseAdService } from '../house-ads';
import type { Services } from '../services';
import { storelessBillingService } from './billing';
import { createLocationService } from './location';
import { createMapService } from './map';
import { systemOAuthBrowser } from './oauth-browser';
import { nativePhotoService } from './photos';
import { createPushService } from './push';
import { systemShareService } from './share';
import { secureTokenStorage } from './token-storage';

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    ads: houseAdService,
    billing: storelessBillingService,
    clock: systemClock,
    location: createLocationService(),
    map: createMapService(PROVIDER_GOOGLE),
    oauthBrowser: systemOAuthBrowser,
    photos: nativePhotoService,
    push: createPushService(),
    share: systemShareService,
    tokenStorage: secureTokenStorage,
    SheetTextInput: BottomSheetTextInput,
  };
}
