import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Text } from '@/components/text';

import { useOffer } from '../api/use-offer';
import { usePurchase } from '../hooks/use-purchase';
import { describeBillingError } from '../lib/describe-billing-error';

export function PurchaseFooter() {
  const { data: offer, error, refetch } = useOffer();
  const { purchase, isPending, failure } = usePurchase();

  if (offer === null) {
    return (
      <Banner
        title="Premium isn’t on sale yet"
        message="Everything you need to park and avoid tickets is free."
      />
    );
  }
  if (!offer && error) {
    const action = { label: 'Retry', onPress: refetch };
    return <Banner tone="danger" message={describeBillingError(error)} action={action} />;
  }
  return (
    <>
      {failure && <Banner tone="danger" {...failure} />}
      <Button
        label={offer ? `Subscribe for ${offer.price} a ${offer.period}` : 'Loading the price'}
        isLoading={!offer || isPending}
        onPress={purchase}
      />
      {offer && !failure && (
        <Text variant="caption" align="center">
          Renews every {offer.period}. Cancel anytime in your phone’s subscription settings.
        </Text>
      )}
    </>
  );
}
