import type { Ad, AdPlacement, AdService } from './ads';

const ADS: Record<AdPlacement, Omit<Ad, 'advertiser'>> = {
  finder: {
    title: 'Have a residential permit?',
    message: 'Add it to see where you can stay past the time limit.',
    path: '/vehicles',
  },
  alerts: {
    title: 'Never miss a sweeping day',
    message: 'Get a reminder for your block the night before.',
    path: '/rules',
  },
  history: {
    title: 'Beat the late fee',
    message: 'Log a ticket and we’ll remind you before it’s due.',
    path: '/tickets',
  },
};

/** Promotes the app's own features, without a network request. */
export const houseAdService: AdService = {
  async loadAd(placement) {
    return { advertiser: 'Evenside', ...ADS[placement] };
  },
};
