import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';

import { PremiumHero } from '../components/premium-hero';
import { PurchaseFooter } from '../components/purchase-footer';
import { useIsPremium } from '../hooks/use-is-premium';
import { usePremiumStatus } from '../hooks/use-premium-status';
import { useRestorePurchases } from '../hooks/use-restore-purchases';

export function PremiumScreen() {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const status = usePremiumStatus();
  const { restorePurchases, isPending } = useRestorePurchases();

  return (
    <Screen
      title="Premium"
      footer={
        isPremium ? (
          <Button
            label="See your history"
            onPress={() => navigation.navigate('History', undefined, { pop: true })}
          />
        ) : (
          <PurchaseFooter />
        )
      }
    >
      {!isPremium && !!status && (
        <Banner
          title="Your Premium has ended"
          message={`${status}. Your history is still saved.`}
        />
      )}
      {isPremium ? (
        <PremiumHero title="You have Premium" message={`${status}. Thanks for your support.`} />
      ) : (
        <PremiumHero
          title="Get the full picture"
          message="No ads, full history and faster alerts."
        />
      )}
      <ListGroup>
        <ListRow icon="eye-off" title="No ads" subtitle="Anywhere in the app" />
        <ListRow
          icon="bar-chart"
          tone="success"
          title="Full history and charts"
          subtitle="Every month of sessions, tickets and spend. The free plan shows 30 days."
        />
        <ListRow
          icon="flash"
          tone="warning"
          title="Priority alerts"
          subtitle="Sent at once instead of every 15 minutes. The most urgent warnings are never held back for anyone."
        />
      </ListGroup>
      {!isPremium && (
        <Button
          label="Restore purchases"
          variant="text"
          isLoading={isPending}
          onPress={restorePurchases}
        />
      )}
    </Screen>
  );
}
