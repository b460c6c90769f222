import { type ComponentType, createContext, useContext } from 'react';
import type { TextInputProps } from 'react-native';

import type { AdService } from './ads';
import type { BillingService } from './billing';
import type { Clock } from './clock';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { OAuthBrowser } from './oauth-browser';
import type { PhotoService } from './photos';
import type { PushService } from './push';
import type { ShareService } from './share';
import type { TokenStorage } from './token-storage';

/** Everything that the app takes from its platform. Each entry point builds one. */
export interface Services {
  apiUrl: string;
  ads: AdService;
  billing: BillingService;
  clock: Clock;
  location: LocationService;
  map: MapService;
  oauthBrowser: OAuthBrowser;
  photos: PhotoService;
  push: PushService;
  share: ShareService;
  tokenStorage: TokenStorage;
  /** The text input that keeps a bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
}

const ServicesContext = createContext<Services | null>(null);

export const ServicesProvider = ServicesContext.Provider;

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices must be called inside ServicesProvider');
  }
  return services;
}
