import { useEffect, useEffectEvent, useRef } from 'react';

import { type Profile, useProfile } from '@/features/auth/api/use-profile';
import { useDevicePreferences } from '@/lib/device-preferences';

/** Applies the account's theme to this phone. An account without a choice takes the phone's. */
export function useThemeSync(): void {
  const { profile, updateProfile } = useProfile();
  const { preferences, updatePreferences } = useDevicePreferences();
  const syncedAccountId = useRef<string>(undefined);
  const accountId = profile?.id;
  const accountTheme = profile?.theme;

  const syncTheme = useEffectEvent((theme: Profile['theme'], isNewAccount: boolean) => {
    if (theme === preferences.theme) return;
    if (isNewAccount && theme === 'system') {
      updateProfile({ theme: preferences.theme }).catch((error: unknown) =>
        console.warn('Failed to queue the theme', error),
      );
    } else {
      updatePreferences({ theme });
    }
  });

  useEffect(() => {
    if (accountTheme) syncTheme(accountTheme, syncedAccountId.current !== accountId);
    syncedAccountId.current = accountId;
  }, [accountId, accountTheme]);
}
