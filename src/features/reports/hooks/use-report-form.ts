import { useFormik } from 'formik';
import Joi from 'joi';
import { useState } from 'react';

import { getErrorMessage } from '@/api/api-error';
import { useRequireAccount } from '@/features/auth/hooks/use-require-account';
import { buildOptionalTextSchema, createFormValidator } from '@/lib/form-validation';

import { MAX_NOTE_LENGTH, type ReportStatus } from '../lib/report';
import type { ReportLocation } from './use-report-location';
import { useSubmitReport } from './use-submit-report';

interface ReportValues {
  status: ReportStatus | null;
  note: string;
}

const validate = createFormValidator<ReportValues>(
  Joi.object({
    status: Joi.string().messages({ 'string.base': 'Choose how parking looks.' }),
    note: buildOptionalTextSchema(MAX_NOTE_LENGTH),
  }),
);

export function useReportForm(location: ReportLocation, onClose: () => void) {
  const requireAccount = useRequireAccount();
  const submitReport = useSubmitReport();
  const [submitError, setSubmitError] = useState<string | null>(null);

  const form = useFormik<ReportValues>({
    initialValues: { status: null, note: '' },
    validate,
    async onSubmit({ status, note }) {
      const { point, zone } = location;
      setSubmitError(null);
      if (!status || !point || !(await requireAccount())) return;
      try {
        await submitReport({ point, status, note, zoneId: zone?.id });
        closeForm('');
      } catch (error) {
        setSubmitError(getErrorMessage(error));
      }
    },
  });

  /** Typed text survives a dismissal. The status and the pin would be wrong for the next block. */
  function closeForm(note: string) {
    form.resetForm({ values: { status: null, note } });
    location.movePin(null);
    setSubmitError(null);
    onClose();
  }

  return { form, submitError, dismissForm: () => closeForm(form.values.note) };
}
