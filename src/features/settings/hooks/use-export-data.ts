import { useMutation } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import { useApi } from '@/api/use-api';
import { useErrorToast } from '@/components/use-error-toast';
import { useRequireAccount } from '@/features/auth/hooks/use-require-account';
import { useServices } from '@/services/services';

export function useExportData() {
  const api = useApi();
  const { share } = useServices();
  const requireAccount = useRequireAccount();
  const showErrorToast = useErrorToast();

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      if (!(await requireAccount())) return;
      const content = JSON.stringify(await unwrapResponse(api.GET('/me/export')), null, 2);
      await share.shareFile({ name: 'evenside-data.json', mimeType: 'application/json', content });
    },
    onError: (error) => showErrorToast('Couldn’t export your data', error),
  });
  return { exportData: () => mutate(), isPending };
}
