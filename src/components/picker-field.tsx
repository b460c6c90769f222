import { type ComponentType, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { en, registerTranslation } from 'react-native-paper-dates';

import { spacing } from '@/theme/metrics';

import { Field, type FieldProps, useInputBoxStyles } from './field';
import { Icon, type IconName } from './icon';
import { PressableScale } from './pressable-scale';
import { Text } from './text';

export const PICKER_LOCALE = 'en';
registerTranslation(PICKER_LOCALE, en);

/** The names match those of `TextField`, so `getFieldProps` binds either. */
export interface PickerValueProps extends FieldProps {
  value: string;
  onChangeText(value: string): void;
  onBlur?(): void;
}

export interface PickerDialogProps {
  title: string;
  initialValue: string;
  onConfirm(value: string): void;
  onCancel(): void;
}

interface PickerFieldProps extends PickerValueProps {
  icon: IconName;
  valueText: string;
  placeholder: string;
  PickerDialog: ComponentType<PickerDialogProps>;
}

/** A field that shows a value and opens a dialog to change it. */
export function PickerField({
  value,
  onChangeText,
  onBlur,
  icon,
  valueText,
  placeholder,
  PickerDialog,
  ...fieldProps
}: PickerFieldProps) {
  const boxStyles = useInputBoxStyles();
  const [isOpen, setIsOpen] = useState(false);

  function openDialog() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function closeDialog() {
    setIsOpen(false);
    onBlur?.();
  }

  function confirmValue(nextValue: string) {
    onChangeText(nextValue);
    closeDialog();
  }

  return (
    <Field {...fieldProps}>
      <PressableScale
        aria-label={`${fieldProps.label}, ${valueText || placeholder}`}
        onPress={openDialog}
        style={[boxStyles.box, !!fieldProps.error && boxStyles.invalid]}
      >
        <Text color={valueText ? 'text' : 'caption'} style={styles.value}>
          {valueText || placeholder}
        </Text>
        <Icon name={icon} size={18} color="caption" />
      </PressableScale>
      {isOpen && (
        <PickerDialog
          title={fieldProps.label}
          initialValue={value}
          onConfirm={confirmValue}
          onCancel={closeDialog}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: spacing.sm } });
