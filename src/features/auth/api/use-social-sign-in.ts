import { useMutation, useQuery } from '@tanstack/react-query';

import { ApiError } from '@/api/api-error';
import { unwrapResponse } from '@/api/client';
import type { Schema } from '@/api/types';
import { useServices } from '@/services/services';
import { useDataLayer } from '@/sync/use-data-layer';

export type Provider = Schema<'OAuthStartRequest'>['provider'];

const CALLBACK_ERROR_MESSAGES: Record<string, string> = {
  unverified_email: 'That account’s email isn’t verified. Sign in with an emailed code instead.',
  expired: 'That sign-in took too long. Please try again.',
};

/** Returns the one-time code of the return link, or null if the user cancelled. */
function parseReturnUrl(returnUrl: string): string | null {
  const { searchParams } = new URL(returnUrl);
  const errorCode = searchParams.get('error');
  if (errorCode === null) return searchParams.get('code');
  if (errorCode === 'cancelled') return null;
  const message =
    CALLBACK_ERROR_MESSAGES[errorCode] ?? 'That sign-in didn’t work. Please try again.';
  throw new ApiError(400, { code: errorCode, message });
}

export function useSocialSignIn() {
  const { api, signIn } = useDataLayer();
  const { oauthBrowser } = useServices();
  const { data } = useQuery({
    queryKey: ['sign-in-providers'],
    queryFn: () => unwrapResponse(api.GET('/auth/providers')),
  });

  const mutation = useMutation({
    async mutationFn(provider: Provider) {
      const { authorizationUrl, verifier } = await unwrapResponse(
        api.POST('/auth/oauth/start', { body: { provider } }),
      );
      const returnUrl = await oauthBrowser.open(authorizationUrl);
      const code = returnUrl && parseReturnUrl(returnUrl);
      if (!code) return;
      const body = { code, verifier };
      const { token } = await unwrapResponse(api.POST('/auth/oauth/token', { body }));
      await signIn(token);
    },
  });

  return {
    providers: data?.items ?? [],
    activeProvider: mutation.isPending ? mutation.variables : null,
    error: mutation.error,
    startSignIn: mutation.mutate,
  };
}
