import { useSessionExpiryRedirect } from '@/features/auth/hooks/use-session-expiry-redirect';

/** The work that continues on every screen. It mounts once navigation is ready. */
export function AppEffects() {
  useSessionExpiryRedirect();
  return null;
}
