import type { BillingService } from '../billing';

/** The release has no store integration, so nothing is on sale. */
export const storelessBillingService: BillingService = {
  getOffer: async () => null,
  purchase: async () => ({ status: 'declined' }),
  restore: async () => null,
  entitlement: async () => null,
};
