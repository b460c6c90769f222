import type { FormikProps } from 'formik';

import { Button } from './button';
import { Text } from './text';

interface SaveFooterProps {
  label: string;
  form: Pick<FormikProps<object>, 'submitForm' | 'submitCount' | 'isSubmitting' | 'errors'>;
}

/** Repeats that a field is invalid, because its inline error may be scrolled out of view. */
export function SaveFooter({ label, form }: SaveFooterProps) {
  const hasErrors = form.submitCount > 0 && Object.keys(form.errors).length > 0;
  return (
    <>
      {hasErrors && (
        <Text variant="caption" color="danger" align="center">
          Fix the marked fields to save.
        </Text>
      )}
      <Button label={label} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
