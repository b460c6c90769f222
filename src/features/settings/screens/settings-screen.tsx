import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';

import { useSession } from '@/api/use-session';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { Text } from '@/components/text';
import { SessionExpiredBanner } from '@/features/auth/components/session-expired-banner';
import { disclaimer } from '@/features/onboarding/lib/disclaimer';
import { usePlaces } from '@/features/places/api/use-places';
import { describePlaces } from '@/features/places/lib/describe-places';
import { usePremiumStatus } from '@/features/premium/hooks/use-premium-status';
import { useRestorePurchases } from '@/features/premium/hooks/use-restore-purchases';
import { ReminderStatus } from '@/features/reminders/components/reminder-status';
import { ReminderSummary } from '@/features/reminders/components/reminder-summary';
import { DataStatusBanner } from '@/features/zones/components/data-status-banner';
import { joinDetails } from '@/lib/text';

import { AccountActions } from '../components/account-actions';
import { ActionRow } from '../components/action-row';
import { DisplaySettings } from '../components/display-settings';
import { ProfileCard } from '../components/profile-card';

export function SettingsScreen() {
  const { navigate } = useNavigation();
  const { accountId, isSignedIn } = useSession();
  const { places } = usePlaces();
  const premiumStatus = usePremiumStatus();
  const { restorePurchases, isPending: isRestoring } = useRestorePurchases();

  return (
    <Screen title="Settings">
      <SessionExpiredBanner />
      <DataStatusBanner sourceUpdatedAt={null} />
      <ProfileCard key={accountId} />
      <ListGroup>
        <ListRow
          icon="home"
          title="Home & work"
          subtitle={describePlaces(places)}
          onPress={() => navigate('Places')}
        />
        <ListRow
          icon="notifications"
          title="Notifications"
          subtitle="Which reminders, and when"
          onPress={() => navigate('NotificationSettings')}
        />
      </ListGroup>
      <ReminderStatus />
      <ReminderSummary />

      <DisplaySettings />

      <SectionLabel>Subscription</SectionLabel>
      <ListGroup>
        <ListRow
          icon="sparkles"
          title="Evenside Premium"
          subtitle={premiumStatus ?? 'No ads, full history, priority alerts'}
          onPress={() => navigate('Premium')}
        />
        <ActionRow
          icon="refresh"
          title="Restore purchases"
          isPending={isRestoring}
          onPress={restorePurchases}
        />
      </ListGroup>

      <SectionLabel>About</SectionLabel>
      <ListGroup>
        <ListRow
          icon="library"
          tone="info"
          title="Data sources"
          subtitle="The public records behind the app"
          onPress={() => navigate('DataSources')}
        />
        <ListRow
          icon="information-circle"
          tone="info"
          title="Disclaimer"
          subtitle={disclaimer.title}
          onPress={() => navigate('Disclaimer')}
        />
      </ListGroup>

      {isSignedIn && <AccountActions />}
      <Text variant="caption" align="center">
        {joinDetails('Evenside', Constants.expoConfig?.version)}
      </Text>
    </Screen>
  );
}
