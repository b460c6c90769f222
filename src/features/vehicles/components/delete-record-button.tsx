import { getErrorMessage } from '@/api/api-error';
import { Button } from '@/components/button';
import { useConfirm } from '@/components/confirm';
import { useToast } from '@/components/toast';
import { capitalizeFirst } from '@/lib/text';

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

  async function deleteRecord() {
    const title = `Delete this ${recordName}?`;
    if (!(await confirm({ title, message, confirmLabel: 'Delete', isDestructive: true }))) return;
    // Closing first keeps the screen from rendering without its record.
    onClose();
    try {
      await onDelete();
      showToast({ title: `${capitalizeFirst(recordName)} deleted` });
    } catch (error) {
      showToast({ tone: 'danger', title: 'Couldn’t delete', message: getErrorMessage(error) });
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
