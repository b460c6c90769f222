import { useMutation } from '@tanstack/react-query';

import { getErrorMessage } from '@/api/api-error';
import { unwrapResponse } from '@/api/client';
import { useApi } from '@/api/use-api';
import { useToast } from '@/components/toast';
import type { Place } from '@/features/places/lib/place';
import { useServices } from '@/services/services';

import { getAreaParameter } from '../api/use-place-schedules';

/** Returns a function that shares the schedules of `place`, or the citywide rule, as a calendar. */
export function useShareCalendar(place: Place | undefined): () => void {
  const api = useApi();
  const { share } = useServices();
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const params = { query: { area: getAreaParameter(place) } };
      const content = await unwrapResponse(api.GET('/schedules.ics', { params, parseAs: 'text' }));
      const name = `evenside-${place?.kind ?? 'citywide'}.ics`;
      await share.shareFile({ name, mimeType: 'text/calendar', content });
    },
    onError: (error) =>
      showToast({
        tone: 'danger',
        title: 'Couldn’t share the calendar',
        message: getErrorMessage(error),
      }),
  });
  return () => {
    if (!isPending) mutate();
  };
}
