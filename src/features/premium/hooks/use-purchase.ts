import { useMutation } from '@tanstack/react-query';

import { ApiError } from '@/api/api-error';
import { useToast } from '@/components/toast';
import { refreshProfile } from '@/features/auth/api/use-profile';
import { useRequireAccount } from '@/features/auth/hooks/use-require-account';
import { playConfirmHaptic } from '@/lib/haptics';
import { useServices } from '@/services/services';
import { useDataLayer } from '@/sync/use-data-layer';

import { redeemReceipt } from '../api/redeem-receipt';
import { describeBillingError } from '../lib/describe-billing-error';

export interface PurchaseFailure {
  title: string;
  message: string;
}

const DECLINED_FAILURE: PurchaseFailure = {
  title: 'Payment declined',
  message: 'You weren’t charged. Check your payment method and try again.',
};
const UNSENT_RECEIPT_FAILURE: PurchaseFailure = {
  title: 'Premium isn’t on yet',
  message: 'Your purchase went through, but Evenside didn’t answer. We’ll keep trying.',
};

export function usePurchase() {
  const { billing } = useServices();
  const dataLayer = useDataLayer();
  const requireAccount = useRequireAccount();
  const showToast = useToast();

  async function runPurchase(): Promise<PurchaseFailure | null> {
    if (!(await requireAccount())) return null;
    // Nobody is charged while the server is unreachable, or for an account that has Premium.
    if ((await refreshProfile(dataLayer)).isPremium) return null;
    const result = await billing.purchase();
    if (result.status !== 'purchased') {
      return result.status === 'declined' ? DECLINED_FAILURE : null;
    }
    try {
      await redeemReceipt(dataLayer, result.entitlement.receipt);
    } catch (error) {
      if (error instanceof ApiError && !error.isPermanent) return UNSENT_RECEIPT_FAILURE;
      throw error;
    }
    playConfirmHaptic();
    showToast({ title: 'Welcome to Premium' });
    return null;
  }

  const { mutate, data, error, isPending } = useMutation({ mutationFn: runPurchase });
  const failure = error
    ? { title: 'Couldn’t start Premium', message: describeBillingError(error) }
    : data;
  return { purchase: () => mutate(), isPending, failure };
}
