import { useToast } from '@/components/toast';
import { useErrorToast } from '@/components/use-error-toast';
import { playConfirmHaptic } from '@/lib/haptics';
import { HOUR_MS } from '@/lib/time-units';
import { useDataLayer } from '@/sync/use-data-layer';

import { MODERATION_RESOURCE } from './use-moderation-queue';

export type ModerationAction = 'hide' | 'restore';

const CONFIRMATIONS: Record<ModerationAction, { title: string; message: string }> = {
  hide: { title: 'Report hidden', message: 'You can restore it from Reviewed.' },
  restore: { title: 'Report restored', message: 'Its flags are cleared.' },
};

export function useModerateReport() {
  const { writeQueue, clock } = useDataLayer();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  return async function moderateReport(reportId: string, action: ModerationAction) {
    try {
      const outcome = await writeQueue.enqueueWrite(
        {
          method: 'POST',
          path: `/reports/${reportId}/${action}`,
          resource: MODERATION_RESOURCE,
          recordId: reportId,
          affectedResources: [MODERATION_RESOURCE],
          expiry: {
            expiresAt: clock.now() + HOUR_MS,
            notice: 'A moderation decision couldn’t be sent within an hour. Review it again.',
            rejectionNotice: 'Your moderation decision wasn’t saved.',
          },
        },
        { awaitOutcome: true },
      );
      playConfirmHaptic();
      if (outcome.status === 'synced') showToast(CONFIRMATIONS[action]);
    } catch (error) {
      showErrorToast('Your decision wasn’t saved', error);
    }
  };
}
