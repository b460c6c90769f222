import { type ApiClient, unwrapResponse } from '@/api/client';
import { memoizeByReference } from '@/lib/memoize-by-reference';
import { createSerialQueue, type SerialQueue } from '@/lib/serial-queue';
import { canNotify, type PushService } from '@/services/push';

import { registerPushToken } from './push-token';

interface DeliveryOptions {
  api: ApiClient;
  push: PushService;
  userId: string;
}

const getDeliveryQueue = memoizeByReference<PushService, SerialQueue>(createSerialQueue);

/**
 * Shows the alert notifications that are due, and resolves with their count. Calls run one after
 * another, because a live event and a return to the foreground often coincide.
 */
export function deliverDueNotifications(options: DeliveryOptions): Promise<number> {
  const enqueueDelivery = getDeliveryQueue(options.push);
  return enqueueDelivery(() => collectAndShowNotifications(options));
}

async function collectAndShowNotifications({ api, push, userId }: DeliveryOptions) {
  // Unacknowledged notifications stay due, so active ones arrive once they can be shown.
  if (!canNotify(await push.getPermission(), 'alerts')) return 0;

  const { token } = await push.register();
  const params = { path: { token } };
  const result = await api.GET('/push-tokens/{token}/notifications', { params });
  if (result.response.status === 404) {
    await registerPushToken(api, push);
    return 0;
  }
  const { items } = await unwrapResponse(Promise.resolve(result));

  for (const { alertId, deliveryIds, title, body } of items) {
    // The id is stable, so a repeat after a lost acknowledgement replaces the first notification.
    await push.send(userId, {
      id: `alert-${deliveryIds[0]}`,
      title,
      body,
      url: alertId ? `evenside://alerts/${alertId}` : 'evenside://alerts',
    });
  }
  if (items.length > 0) {
    const deliveryIds = items.flatMap((item) => item.deliveryIds);
    await unwrapResponse(
      api.POST('/push-tokens/{token}/acknowledgements', { params, body: { deliveryIds } }),
    );
  }
  return items.length;
}
