import { useMutation } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import { useApi } from '@/api/use-api';
import { useErrorToast } from '@/components/use-error-toast';
import type { Place } from '@/features/places/lib/place';
import { useServices } from '@/services/services';

import { getAreaParameter } from '../api/use-place-schedules';

/** Returns a function that shares the schedules of `place`, or the citywide rule, as a calendar. */
export function useShareCalendar(place: Place | undefined): () => void {
  const api = useApi();
  const { share } = useServices();
  const showErrorToast = useErrorToast();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const params = { query: { area: getAreaParameter(place) } };
      const content = await unwrapResponse(api.GET('/schedules.ics', { params, parseAs: 'text' }));
      const name = `evenside-${place?.kind ?? 'citywide'}.ics`;
      await share.shareFile({ name, mimeType: 'text/calendar', content });
    },
    onError: (error) => showErrorToast('Couldn’t share the calendar', error),
  });
  return () => {
    if (!isPending) mutate();
  };
}
