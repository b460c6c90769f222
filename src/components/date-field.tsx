import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { fromLocalDate } from '@/lib/date-only';
import { formatDate } from '@/lib/format-date';
import { useServices } from '@/services/services';
import { spacing } from '@/theme/metrics';

import { Calendar } from './calendar';
import { Dialog } from './dialog';
import { Field, type FieldProps, useInputBoxStyles } from './field';
import { Icon } from './icon';
import { PressableScale } from './pressable-scale';
import { Text } from './text';

/** The names match those of `TextField`, so `getFieldProps` binds either. */
interface DateFieldProps extends FieldProps {
  /** `YYYY-MM-DD`, or an empty string for no date. */
  value: string;
  onChangeText(value: string): void;
  onBlur?(): void;
}

/** A field that shows a date and opens a calendar to change it. */
export function DateField({ value, onChangeText, onBlur, ...fieldProps }: DateFieldProps) {
  const boxStyles = useInputBoxStyles();
  const { clock } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const [draftDate, setDraftDate] = useState(value);
  const text = value ? formatDate(value, 'withYear') : 'Choose a date';

  function openDialog() {
    Keyboard.dismiss();
    setDraftDate(value);
    setIsOpen(true);
  }

  function closeDialog() {
    setIsOpen(false);
    onBlur?.();
  }

  function confirmDate() {
    onChangeText(draftDate);
    closeDialog();
  }

  return (
    <Field {...fieldProps}>
      <PressableScale
        aria-label={`${fieldProps.label}, ${text}`}
        onPress={openDialog}
        style={[boxStyles.box, !!fieldProps.error && boxStyles.invalid]}
      >
        <Text color={value ? 'text' : 'caption'} style={styles.value}>
          {text}
        </Text>
        <Icon name="calendar-outline" size={18} color="caption" />
      </PressableScale>
      {isOpen && (
        <Dialog
          title={fieldProps.label}
          confirmLabel="Done"
          isWide
          onConfirm={confirmDate}
          onCancel={closeDialog}
        >
          <View style={styles.calendar}>
            <Calendar
              value={draftDate}
              today={fromLocalDate(new Date(clock.now()))}
              onChange={setDraftDate}
            />
          </View>
        </Dialog>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.sm },
  calendar: { width: '100%', maxWidth: 332, alignSelf: 'center', paddingTop: spacing.xs },
});
