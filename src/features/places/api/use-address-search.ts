import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { unwrapResponse } from '@/api/client';
import type { Schema } from '@/api/types';
import { useApi } from '@/api/use-api';
import { MINUTE_MS } from '@/lib/time-units';

export type AddressCandidate = Schema<'AddressCandidate'>;

export const MAX_SEARCH_LENGTH = 200;
const DEBOUNCE_DELAY_MS = 150;

export const hasStreetName = (text: string) => /[a-z]/i.test(text);

/** Searches as the user types. `candidates` keeps the last result while the next one loads. */
export function useAddressSearch(text: string) {
  const api = useApi();
  const [debouncedText, setDebouncedText] = useState(text);
  const searchText = debouncedText.trim();

  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [text]);

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['addresses', searchText],
    queryFn: async () =>
      hasStreetName(searchText)
        ? (await unwrapResponse(api.GET('/addresses', { params: { query: { q: searchText } } })))
            .items
        : [],
    placeholderData: keepPreviousData,
    gcTime: MINUTE_MS,
    meta: { persist: false },
  });

  return {
    candidates: data ?? [],
    isSearching: isFetching || text !== debouncedText,
    error,
    refetch,
  };
}
