import { useConfirm } from '@/components/confirm';
import { useToast } from '@/components/toast';
import { useErrorToast } from '@/components/use-error-toast';
import { useRequireAccount } from '@/features/auth/hooks/use-require-account';
import { DAY_MS } from '@/lib/time-units';
import { useDataLayer } from '@/sync/use-data-layer';

import { ZONE_REPORTS_RESOURCE } from '../api/use-zone-reports';

export function useFlagReport() {
  const { writeQueue, clock } = useDataLayer();
  const requireAccount = useRequireAccount();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  return async function flagReport(reportId: string) {
    const isConfirmed = await confirm({
      title: 'Flag this report?',
      message: 'Flag reports that are false, abusive or spam. A moderator will review it.',
      confirmLabel: 'Flag report',
    });
    if (!isConfirmed || !(await requireAccount())) return;
    try {
      const outcome = await writeQueue.enqueueWrite(
        {
          method: 'POST',
          path: `/reports/${reportId}/flag`,
          resource: ZONE_REPORTS_RESOURCE,
          recordId: reportId,
          affectedResources: [ZONE_REPORTS_RESOURCE],
          expiry: {
            expiresAt: clock.now() + DAY_MS,
            notice: 'The report you flagged expired before your flag could be sent.',
            rejectionNotice: 'Your flag wasn’t sent.',
          },
        },
        { awaitOutcome: true },
      );
      showToast({
        title: 'Report flagged',
        message:
          outcome.status === 'synced'
            ? 'Thanks for keeping the map accurate.'
            : 'We’ll send it when you’re back online.',
      });
    } catch (error) {
      showErrorToast('Your flag wasn’t sent', error);
    }
  };
}
