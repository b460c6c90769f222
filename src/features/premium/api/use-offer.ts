import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/services/services';

/** `data` is null while Premium is not on sale. A price is never shown from the disk cache. */
export function useOffer() {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['offer'],
    queryFn: () => billing.getOffer(),
    meta: { persist: false },
  });
}
