import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { getAccountQueryKey } from '@/api/query-cache';
import { useSession } from '@/api/use-session';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { StatusChip } from '@/components/status-chip';
import { useProfile } from '@/features/auth/api/use-profile';
import { GuestPrompt } from '@/features/auth/components/guest-prompt';
import { SessionExpiredBanner } from '@/features/auth/components/session-expired-banner';
import { PremiumPrompt } from '@/features/premium/components/premium-prompt';
import { useIsPremium } from '@/features/premium/hooks/use-is-premium';

import { AccountDashboard } from '../components/account-dashboard';
import { AccountLinks } from '../components/account-links';

export function AccountScreen() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { accountId, isSignedIn } = useSession();
  const { profile } = useProfile();
  const isPremium = useIsPremium();

  return (
    <Screen
      title="Account"
      overline={profile?.displayName ?? undefined}
      onRefresh={() => queryClient.invalidateQueries({ queryKey: getAccountQueryKey(accountId) })}
      actions={
        <>
          {isPremium && <StatusChip label="Premium" tone="accent" />}
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <SessionExpiredBanner />
      {isSignedIn ? (
        <AccountDashboard />
      ) : (
        <GuestPrompt
          title="Make Evenside yours"
          message="Sign in to time the meter, track tickets and get reminders for your block. It’s free."
        />
      )}
      <AccountLinks />
      {isPremium === false && (
        <PremiumPrompt title="Evenside Premium" message="No ads, full history, priority alerts" />
      )}
    </Screen>
  );
}
