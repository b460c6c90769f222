import { useMutation } from '@tanstack/react-query';

import { useApi } from '@/api/use-api';
import { useErrorToast } from '@/components/use-error-toast';
import { useRequireAccount } from '@/features/auth/hooks/use-require-account';
import { useServices } from '@/services/services';

import { fetchAccountExport } from '../api/fetch-account-export';

export function useExportData() {
  const api = useApi();
  const { share } = useServices();
  const requireAccount = useRequireAccount();
  const showErrorToast = useErrorToast();

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      if (!(await requireAccount())) return;
      const content = JSON.stringify(await fetchAccountExport(api), null, 2);
      await share.shareFile({ name: 'evenside-data.json', mimeType: 'application/json', content });
    },
    onError: (error) => showErrorToast('Couldn’t export your data', error),
  });
  return { exportData: () => mutate(), isPending };
}
