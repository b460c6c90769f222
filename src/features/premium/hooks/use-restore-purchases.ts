import { useMutation } from '@tanstack/react-query';

import { useToast } from '@/components/toast';
import { refreshProfile } from '@/features/auth/api/use-profile';
import { useRequireAccount } from '@/features/auth/hooks/use-require-account';
import { useServices } from '@/services/services';
import { useDataLayer } from '@/sync/use-data-layer';

import { redeemReceipt } from '../api/redeem-receipt';
import { describeBillingError } from '../lib/describe-billing-error';

export function useRestorePurchases() {
  const { billing } = useServices();
  const dataLayer = useDataLayer();
  const requireAccount = useRequireAccount();
  const showToast = useToast();

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      if (!(await requireAccount())) return;
      const entitlement = await billing.restore();
      const { isPremium } = await (entitlement
        ? redeemReceipt(dataLayer, entitlement.receipt)
        : refreshProfile(dataLayer));
      showToast(
        isPremium
          ? { title: 'Premium restored' }
          : {
              tone: 'info',
              title: 'Nothing to restore',
              message: 'We found no active subscription.',
            },
      );
    },
    onError: (error) =>
      showToast({
        tone: 'danger',
        title: 'Couldn’t restore purchases',
        message: describeBillingError(error),
      }),
  });
  return { restorePurchases: () => mutate(), isPending };
}
