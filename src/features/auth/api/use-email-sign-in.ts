import { useMutation } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import { SECOND_MS } from '@/lib/time-units';
import { useDataLayer } from '@/sync/use-data-layer';

export interface SentCode {
  email: string;
  /** Epoch milliseconds from which another code may be requested. */
  resendAt: number;
}

export function useRequestCode() {
  const { api, clock } = useDataLayer();
  return useMutation({
    async mutationFn(email: string): Promise<SentCode> {
      const { resendSeconds } = await unwrapResponse(api.POST('/auth/code', { body: { email } }));
      return { email, resendAt: clock.now() + resendSeconds * SECOND_MS };
    },
  });
}

export function useVerifyCode(email: string) {
  const { api, signIn } = useDataLayer();
  return useMutation({
    async mutationFn(code: string) {
      const { token } = await unwrapResponse(api.POST('/auth/verify', { body: { email, code } }));
      await signIn(token);
    },
  });
}
