import { unwrapResponse } from '@/api/client';
import { getAccountQueryKey } from '@/api/query-cache';
import { type Profile, PROFILE_RESOURCE } from '@/features/auth/api/use-profile';
import type { DataLayer } from '@/sync/data-layer';

/** Sends `receipt` to the server for verification, and caches the profile that it returns. */
export async function redeemReceipt(
  { api, queryClient, session }: DataLayer,
  receipt: string,
): Promise<Profile> {
  const profile = await unwrapResponse(api.POST('/premium/receipts', { body: { receipt } }));
  const queryKey = getAccountQueryKey(profile.id, PROFILE_RESOURCE);
  // A fetch that began before the purchase would bring back the free profile.
  await queryClient.cancelQueries({ queryKey });
  if (session.getState().accountId === profile.id) queryClient.setQueryData(queryKey, profile);
  return profile;
}
