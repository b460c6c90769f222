import { useState } from 'react';
import { TimePickerModal } from 'react-native-paper-dates';

import { padTwoDigits, parseTimeOfDay } from '@/lib/date-only';
import { formatTimeOfDay } from '@/lib/format-time';

import type { FieldProps } from './field';
import { PICKER_LOCALE, PickerField } from './picker-field';

interface TimeFieldProps extends FieldProps {
  /** `HH:mm` on a 24-hour clock. */
  value: string;
  onChangeText(time: string): void;
  onBlur?(): void;
}

export function TimeField({ value, onChangeText, onBlur, ...fieldProps }: TimeFieldProps) {
  const [isOpen, setIsOpen] = useState(false);

  function closePicker() {
    setIsOpen(false);
    onBlur?.();
  }

  function confirmTime({ hours, minutes }: { hours: number; minutes: number }) {
    onChangeText(`${padTwoDigits(hours % 24)}:${padTwoDigits(minutes)}`);
    closePicker();
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="time-outline"
        valueText={value && formatTimeOfDay(value)}
        placeholder="Choose a time"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimePickerModal
          visible
          {...parseTimeOfDay(value)}
          locale={PICKER_LOCALE}
          label={fieldProps.label}
          confirmLabel="Done"
          use24HourClock={false}
          onConfirm={confirmTime}
          onDismiss={closePicker}
        />
      )}
    </>
  );
}
