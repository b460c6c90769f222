import { randomUUID } from 'expo-crypto';

import { useToast } from '@/components/toast';
import type { Point } from '@/lib/geometry';
import { playConfirmHaptic } from '@/lib/haptics';
import { useDataLayer } from '@/sync/use-data-layer';

import { type ReportBody, ZONE_REPORTS_RESOURCE } from '../api/use-zone-reports';
import { REPORT_LIFETIME_MS, type ReportStatus } from '../lib/report';

export interface ReportInput {
  point: Point;
  status: ReportStatus;
  zoneId?: string | null;
  note?: string;
}

/**
 * Returns a function that posts a report for the signed-in user, or queues it while offline, and
 * confirms with a toast. It throws ApiError when the server refuses, as on a rate limit.
 */
export function useSubmitReport() {
  const { writeQueue, clock } = useDataLayer();
  const showToast = useToast();

  return async function submitReport({ point, status, zoneId = null, note = '' }: ReportInput) {
    const now = clock.now();
    const body: ReportBody = {
      id: randomUUID(),
      lat: point.lat,
      lng: point.lng,
      status,
      zoneId,
      note: note.trim(),
      observedAt: new Date(now).toISOString(),
    };
    const outcome = await writeQueue.enqueueWrite(
      {
        method: 'POST',
        path: '/reports',
        body,
        resource: ZONE_REPORTS_RESOURCE,
        recordId: body.id,
        affectedResources: [ZONE_REPORTS_RESOURCE],
        expiry: {
          expiresAt: now + REPORT_LIFETIME_MS,
          notice: 'Your report was over an hour old, so it wasn’t posted.',
          rejectionNotice: 'Your report wasn’t posted.',
        },
      },
      { awaitOutcome: true },
    );
    playConfirmHaptic();
    showToast(
      outcome.status === 'synced'
        ? { title: 'Report posted', message: 'Thanks. Drivers nearby can see it now.' }
        : {
            title: 'Report saved',
            message: 'It will post if you’re back online within the hour.',
            tone: 'info',
          },
    );
  };
}
