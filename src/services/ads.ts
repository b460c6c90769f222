export type AdPlacement = 'finder' | 'alerts' | 'history';

export interface Ad {
  advertiser: string;
  title: string;
  message: string;
  /** A path of src/navigation/linking.ts. */
  path: string;
}

export interface AdService {
  /** `placement` is all that an ad provider receives: no location, account or history. */
  loadAd(placement: AdPlacement): Promise<Ad | null>;
}
