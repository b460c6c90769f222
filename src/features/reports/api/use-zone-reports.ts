import { useQuery } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import { getAccountQueryKey } from '@/api/query-cache';
import type { Schema } from '@/api/types';
import { useApi } from '@/api/use-api';
import { useSession } from '@/api/use-session';
import { MINUTE_MS } from '@/lib/time-units';
import { useNow } from '@/lib/use-now';
import { useQueuedWrites } from '@/sync/use-queued-writes';

import { isReportRecent } from '../lib/report';

export const ZONE_REPORTS_RESOURCE = '/zone-reports';

export type ZoneReport = Schema<'ZoneReport'> & { isPending?: boolean };

/** The body of a queued report. Every field that the API lets a client omit is set. */
export type ReportBody = Schema<'PublicReport'>;

/** A zone's reports of the last 60 minutes, after the user's unsent ones. Guests can read them. */
export function useZoneReports(zoneId: string) {
  const api = useApi();
  const { accountId } = useSession();
  const now = useNow(MINUTE_MS);
  const writes = useQueuedWrites(ZONE_REPORTS_RESOURCE);
  const { data, isLoading, error, refetch } = useQuery({
    queryKey: getAccountQueryKey(accountId, ZONE_REPORTS_RESOURCE, zoneId),
    async queryFn() {
      const params = { path: { zone_id: zoneId } };
      return (await unwrapResponse(api.GET('/zones/{zone_id}/reports', { params }))).items;
    },
    gcTime: 10 * MINUTE_MS,
    meta: { persist: false },
  });

  const pendingReports = writes
    .flatMap(({ body }) => (body ? [body as ReportBody] : []))
    .filter((body) => body.zoneId === zoneId && !data?.some(({ id }) => id === body.id))
    .map((body) => ({ ...body, isOwn: true, isFlagged: false, isPending: true }));
  const queuedIds = new Set(writes.map(({ recordId }) => recordId));
  const storedReports = (data ?? []).map((report) => ({
    ...report,
    isFlagged: report.isFlagged || (!report.isOwn && queuedIds.has(report.id)),
  }));
  const reports: ZoneReport[] = [...pendingReports, ...storedReports];

  return {
    reports: reports.filter((report) => isReportRecent(report, now)),
    isLoading,
    error: data ? null : error,
    refetch,
  };
}
