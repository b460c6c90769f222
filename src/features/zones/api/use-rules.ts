import { queryOptions, useQuery } from '@tanstack/react-query';

import { type ApiClient, unwrapResponse } from '@/api/client';
import { useApi } from '@/api/use-api';
import { memoizeByReference } from '@/lib/memoize-by-reference';

import { parseRuleSet } from '../lib/rule-set';
import { CITY_DATA_STALE_TIME_MS } from './use-city';

const selectRuleSet = memoizeByReference(parseRuleSet);

export function buildRulesQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ['rules'],
    queryFn: () => unwrapResponse(api.GET('/rules')),
    staleTime: CITY_DATA_STALE_TIME_MS,
    structuralSharing: false,
  });
}

export function useRules() {
  return useQuery({ ...buildRulesQuery(useApi()), select: selectRuleSet });
}
