import { TextInput } from 'react-native';

import { systemClock } from '@/services/clock';
import { houseAdService } from '@/services/house-ads';
import type { Services } from '@/services/services';

import { createFakeBillingService } from '../fakes/billing';
import { createFakeLocationService } from '../fakes/location';
import { setOffline } from './airplane-mode';
import { setFontScale } from './font-scale';
import { createBrowserMapService } from './map/map-service';
import { popupOAuthBrowser } from './oauth-browser';
import { browserPhotoService } from './photos/photo-service';
import { readPreviewSettings, updatePreviewSettings } from './preview-settings';
import { createBrowserPushService } from './push';
import { downloadShareService } from './share';
import { browserTokenStorage } from './token-storage';

/** Builds the preview's services, and the controls that the frame and browser tests operate. */
export function createStandIns() {
  const { apiUrl, locationPermission, position } = readPreviewSettings();
  const location = createFakeLocationService({ permission: locationPermission, position });
  location.subscribe(() => {
    const state = location.getState();
    updatePreviewSettings({
      locationPermission: state.permission,
      position: state.position ?? undefined,
    });
  });

  const billing = createFakeBillingService();
  const push = createBrowserPushService();

  const services: Services = {
    apiUrl,
    ads: houseAdService,
    billing,
    clock: systemClock,
    location,
    map: createBrowserMapService(apiUrl),
    oauthBrowser: popupOAuthBrowser,
    photos: browserPhotoService,
    push,
    share: downloadShareService,
    tokenStorage: browserTokenStorage,
    SheetTextInput: TextInput,
  };
  return { services, controls: { billing, location, push, setFontScale, setOffline } };
}

export type PreviewControls = ReturnType<typeof createStandIns>['controls'];

declare global {
  interface Window {
    evenside: PreviewControls;
  }
}
