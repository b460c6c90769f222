import { ListGroup } from '@/components/list-group';
import { SectionLabel } from '@/components/section-label';
import { useSignOut } from '@/features/auth/hooks/use-sign-out';

import { useDeleteAccount } from '../hooks/use-delete-account';
import { useExportData } from '../hooks/use-export-data';
import { ActionRow } from './action-row';

export function AccountActions() {
  const signOut = useSignOut();
  const { exportData, isPending: isExporting } = useExportData();
  const { deleteAccount, isPending: isDeleting } = useDeleteAccount();

  return (
    <>
      <SectionLabel>Your account</SectionLabel>
      <ListGroup>
        <ActionRow
          icon="download"
          tone="neutral"
          title="Export my data"
          subtitle="All your synced records in one JSON file. Photos aren’t included."
          isPending={isExporting}
          onPress={exportData}
        />
        <ActionRow icon="log-out" tone="neutral" title="Sign out" onPress={signOut} />
        <ActionRow
          icon="trash"
          tone="danger"
          title="Delete account"
          titleColor="danger"
          isPending={isDeleting}
          onPress={deleteAccount}
        />
      </ListGroup>
    </>
  );
}
