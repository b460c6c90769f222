import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import { getFieldProps } from '@/lib/form-validation';

import { useReportForm } from '../hooks/use-report-form';
import { type ReportLocationOptions, useReportLocation } from '../hooks/use-report-location';
import { MAX_NOTE_LENGTH } from '../lib/report';
import { ReportLocationCard } from './report-location-card';
import { ReportStatusPicker } from './report-status-picker';

interface ReportSheetProps extends ReportLocationOptions {
  onClose(): void;
}

/** Keep it mounted while it is closed: it holds the draft across sign-in. */
export function ReportSheet({ onClose, ...options }: ReportSheetProps) {
  const location = useReportLocation(options);
  const { form, submitError, dismissForm } = useReportForm(location, onClose);
  const wasSubmitted = form.submitCount > 0;

  return (
    <Sheet
      isOpen={options.isOpen}
      onClose={dismissForm}
      title="How’s parking here?"
      subtitle="Your name and exact spot stay private."
      footer={
        <>
          {submitError !== null && <Banner tone="danger" message={submitError} />}
          <Button label="Post report" isLoading={form.isSubmitting} onPress={form.submitForm} />
        </>
      }
    >
      <ReportLocationCard location={location} hasError={wasSubmitted && !location.point} />
      <Field label="What do you see?" error={wasSubmitted ? form.errors.status : undefined}>
        <ReportStatusPicker
          value={form.values.status}
          onChange={(status) => void form.setFieldValue('status', status)}
        />
      </Field>
      <TextField
        {...getFieldProps(form, 'note')}
        label="Note (optional)"
        placeholder="A tip for others"
        characterLimit={MAX_NOTE_LENGTH}
        returnKeyType="done"
      />
    </Sheet>
  );
}
