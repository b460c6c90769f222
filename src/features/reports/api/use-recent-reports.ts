import { queryOptions, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { type ApiClient, unwrapResponse } from '@/api/client';
import { useApi } from '@/api/use-api';
import { MINUTE_MS } from '@/lib/time-units';
import { useNow } from '@/lib/use-now';

import { isReportRecent, type Report } from '../lib/report';
import { LIVE_DATA_STALE_TIME_MS } from './use-availability';

export function buildRecentReportsQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ['recent-reports'],
    queryFn: async () => (await unwrapResponse(api.GET('/reports'))).items,
    staleTime: LIVE_DATA_STALE_TIME_MS,
  });
}

/** The city's reports of the last 60 minutes, newest first. */
export function useRecentReports(): Report[] {
  const { data } = useQuery(buildRecentReportsQuery(useApi()));
  const now = useNow(MINUTE_MS);
  return useMemo(() => (data ?? []).filter((report) => isReportRecent(report, now)), [data, now]);
}
