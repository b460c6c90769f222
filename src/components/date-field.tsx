import { useMemo, useState } from 'react';
import { DatePickerModal } from 'react-native-paper-dates';

import { fromLocalDate, toLocalDate } from '@/lib/date-only';
import { formatDate } from '@/lib/format-date';

import type { FieldProps } from './field';
import { PICKER_LOCALE, PickerField } from './picker-field';

interface DateFieldProps extends FieldProps {
  /** `YYYY-MM-DD`, or an empty string for no date. */
  value: string;
  onChangeText(date: string): void;
  onBlur?(): void;
}

export function DateField({ value, onChangeText, onBlur, ...fieldProps }: DateFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  // The picker resets its selection whenever the identity of `date` changes.
  const selectedDate = useMemo(() => (value ? toLocalDate(value) : undefined), [value]);

  function closePicker() {
    setIsOpen(false);
    onBlur?.();
  }

  function confirmDate({ date }: { date: Date | undefined }) {
    if (date) {
      onChangeText(fromLocalDate(date));
    }
    closePicker();
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-outline"
        valueText={value && formatDate(value, 'withYear')}
        placeholder="Choose a date"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePickerModal
          visible
          mode="single"
          locale={PICKER_LOCALE}
          label={fieldProps.label}
          saveLabel="Done"
          startYear={2000}
          endYear={2100}
          date={selectedDate}
          onConfirm={confirmDate}
          onDismiss={closePicker}
        />
      )}
    </>
  );
}
