import { useAccountQuery } from '@/api/use-account-query';
import { useProfile } from '@/features/auth/api/use-profile';
import { useServices } from '@/services/services';
import { useDataLayer } from '@/sync/use-data-layer';

import { redeemReceipt } from './redeem-receipt';

/**
 * Sends a receipt that the server has not seen: a renewal, or a purchase whose request failed.
 * As a query it runs at launch, at sign-in, on foreground and on reconnect.
 */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  const dataLayer = useDataLayer();
  const { profile } = useProfile();

  useAccountQuery({
    queryKey: ['entitlement'],
    enabled: profile !== undefined,
    meta: { persist: false },
    async queryFn() {
      const entitlement = await billing.entitlement();
      const premiumUntil = profile?.premiumUntil ? Date.parse(profile.premiumUntil) : 0;
      if (entitlement && entitlement.expiresAt > premiumUntil) {
        await redeemReceipt(dataLayer, entitlement.receipt);
      }
      return entitlement;
    },
  });
}
