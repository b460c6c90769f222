import { useNavigation } from '@react-navigation/native';
import { type FormikConfig, type FormikValues, useFormik } from 'formik';
import { useState } from 'react';

import { useToast } from '@/components/toast';
import { useDiscardGuard } from '@/components/use-discard-guard';
import { useErrorToast } from '@/components/use-error-toast';
import { useRequireAccount } from '@/features/auth/hooks/use-require-account';
import { playConfirmHaptic } from '@/lib/haptics';

interface RecordFormOptions<Values> extends Pick<
  FormikConfig<Values>,
  'initialValues' | 'validate'
> {
  successTitle: string;
  saveRecord(values: Values): Promise<unknown>;
}

/** A form screen that asks a guest to sign in, keeps its draft on failure and closes on success. */
export function useRecordForm<Values extends FormikValues>({
  successTitle,
  saveRecord,
  ...formOptions
}: RecordFormOptions<Values>) {
  const navigation = useNavigation();
  const requireAccount = useRequireAccount();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [isEdited, setIsEdited] = useState(false);
  // Defaults that load late, such as the city's, apply only until the first edit.
  const form = useFormik({ ...formOptions, enableReinitialize: !isEdited, onSubmit: submitValues });
  if (!isEdited && form.dirty) setIsEdited(true);
  const { allowLeaving } = useDiscardGuard(form.dirty);

  function closeForm() {
    allowLeaving();
    navigation.goBack();
  }

  async function submitValues(values: Values): Promise<void> {
    if (!(await requireAccount())) return;
    try {
      await saveRecord(values);
    } catch (error) {
      showErrorToast('Couldn’t save', error);
      return;
    }
    playConfirmHaptic();
    showToast({ title: successTitle });
    closeForm();
  }

  return { form, closeForm };
}
