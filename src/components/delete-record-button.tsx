import { capitalizeFirst } from '@/lib/text';

import { Button } from './button';
import { useConfirm } from './confirm';
import { useToast } from './toast';
import { useErrorToast } from './use-error-toast';

interface DeleteRecordButtonProps {
  recordName: string;
  /** What else the deletion changes. */
  message: string;
  onClose(): void;
  onDelete(): Promise<unknown>;
}

export function DeleteRecordButton({
  recordName,
  message,
  onClose,
  onDelete,
}: DeleteRecordButtonProps) {
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  async function deleteRecord() {
    const title = `Delete this ${recordName}?`;
    if (!(await confirm({ title, message, confirmLabel: 'Delete', isDestructive: true }))) return;
    // Closing first keeps the screen from rendering without its record.
    onClose();
    try {
      await onDelete();
      showToast({ title: `${capitalizeFirst(recordName)} deleted` });
    } catch (error) {
      showErrorToast('Couldn’t delete', error);
    }
  }

  return (
    <Button
      label={`Delete ${recordName}`}
      variant="dangerText"
      icon="trash-outline"
      onPress={deleteRecord}
    />
  );
}
