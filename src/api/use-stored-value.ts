import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Shares a JSON value between screens and across launches, through the persisted query cache. */
export function useStoredValue<Value>(key: string): [Value | undefined, (value: Value) => void] {
  const queryClient = useQueryClient();
  const { data } = useQuery<Value>({ queryKey: [key], queryFn: skipToken });
  const setValue = useCallback(
    (value: Value) => void queryClient.setQueryData([key], value),
    [queryClient, key],
  );
  return [data, setValue];
}
