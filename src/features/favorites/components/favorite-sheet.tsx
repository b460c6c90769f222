import { useFormik } from 'formik';
import Joi from 'joi';
import type { ReactNode } from 'react';

import { getErrorMessage } from '@/api/api-error';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import { buildOptionalTextSchema, createFormValidator, getFieldProps } from '@/lib/form-validation';
import { playConfirmHaptic } from '@/lib/haptics';

const MAX_LABEL_LENGTH = 30;

const validate = createFormValidator<{ label: string }>(
  Joi.object({ label: buildOptionalTextSchema(MAX_LABEL_LENGTH) }),
);

interface FavoriteSheetProps {
  isOpen: boolean;
  title: string;
  zoneName: string;
  initialLabel?: string;
  /** Saves the label and closes the sheet, or throws to show the error beside the field. */
  onSave(label: string): Promise<void>;
  onClose(): void;
  secondaryAction?: ReactNode;
}

export function FavoriteSheet({
  zoneName,
  initialLabel = '',
  onSave,
  secondaryAction,
  ...sheetProps
}: FavoriteSheetProps) {
  const form = useFormik({
    initialValues: { label: initialLabel },
    validate,
    async onSubmit({ label }, { setFieldError }) {
      try {
        await onSave(label.trim());
        playConfirmHaptic();
      } catch (error) {
        setFieldError('label', getErrorMessage(error));
      }
    },
  });

  return (
    <Sheet
      {...sheetProps}
      subtitle={zoneName}
      footer={
        <>
          <Button label="Save" isLoading={form.isSubmitting} onPress={form.submitForm} />
          {secondaryAction}
        </>
      }
    >
      <TextField
        {...getFieldProps(form, 'label')}
        label="Label (optional)"
        placeholder="Gym, daycare, game days"
        characterLimit={MAX_LABEL_LENGTH}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </Sheet>
  );
}
