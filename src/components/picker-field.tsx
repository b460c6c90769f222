import { Keyboard, StyleSheet } from 'react-native';
import { en, registerTranslation } from 'react-native-paper-dates';

import { spacing } from '@/theme/metrics';

import { Field, type FieldProps, useInputBoxStyles } from './field';
import { Icon, type IconName } from './icon';
import { PressableScale } from './pressable-scale';
import { Text } from './text';

export const PICKER_LOCALE = 'en';
registerTranslation(PICKER_LOCALE, en);

interface PickerFieldProps extends FieldProps {
  icon: IconName;
  valueText: string;
  placeholder: string;
  onPress(): void;
}

/** A field that shows a value and opens a picker. */
export function PickerField({
  icon,
  valueText,
  placeholder,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const boxStyles = useInputBoxStyles();

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <PressableScale
        aria-label={`${fieldProps.label}, ${valueText || placeholder}`}
        onPress={openPicker}
        style={[boxStyles.box, !!fieldProps.error && boxStyles.invalid]}
      >
        <Text color={valueText ? 'text' : 'caption'} style={styles.value}>
          {valueText || placeholder}
        </Text>
        <Icon name={icon} size={18} color="caption" />
      </PressableScale>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: spacing.sm } });
