import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-paper-dates';

import { fromLocalDate, toLocalDate } from '@/lib/date-only';
import { formatDate } from '@/lib/format-date';

import { Dialog } from './dialog';
import {
  PICKER_LOCALE,
  PickerField,
  type PickerDialogProps,
  type PickerValueProps,
} from './picker-field';

function DateDialog({ title, initialValue, onConfirm, onCancel }: PickerDialogProps) {
  const [date, setDate] = useState(initialValue ? toLocalDate(initialValue) : undefined);
  return (
    <Dialog
      title={title}
      confirmLabel="Done"
      onConfirm={date ? () => onConfirm(fromLocalDate(date)) : onCancel}
      onCancel={onCancel}
    >
      <View style={styles.calendar}>
        <Calendar
          mode="single"
          locale={PICKER_LOCALE}
          startYear={2000}
          endYear={2100}
          date={date}
          onChange={(selection) => setDate(selection.date)}
        />
      </View>
    </Dialog>
  );
}

/** `value` is `YYYY-MM-DD`, or an empty string for no date. */
export function DateField(props: PickerValueProps) {
  return (
    <PickerField
      {...props}
      icon="calendar-outline"
      valueText={props.value && formatDate(props.value, 'withYear')}
      placeholder="Choose a date"
      PickerDialog={DateDialog}
    />
  );
}

// The calendar has no intrinsic height. This fits its header and six weeks.
const styles = StyleSheet.create({ calendar: { height: 424, marginHorizontal: 4 } });
