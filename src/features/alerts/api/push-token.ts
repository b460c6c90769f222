import { type ApiClient, unwrapResponse } from '@/api/client';
import type { PushService } from '@/services/push';

export async function registerPushToken(api: ApiClient, push: PushService): Promise<string> {
  const registration = await push.register();
  await unwrapResponse(api.POST('/push-tokens', { body: registration }));
  return registration.token;
}

/** Offline, the row stays until the server prunes it; a signed-out phone cannot collect from it. */
export async function unregisterPushToken(api: ApiClient, push: PushService): Promise<void> {
  const { token } = await push.register();
  await api.DELETE('/push-tokens/{token}', { params: { path: { token } } }).catch(() => undefined);
}
