import { useState } from 'react';
import { View } from 'react-native';

import { padTwoDigits, parseTimeOfDay } from '@/lib/date-only';
import { formatTimeOfDay } from '@/lib/format-time';
import { createStyles } from '@/theme/create-styles';

import { Dialog } from './dialog';
import { PickerCell } from './picker-cell';
import { Text } from './text';

const CLOCK_HOURS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
const MINUTES = [0, 5, 10, 15, 20, 25, 30, 35, 40, 45, 50, 55];
const PERIODS = [
  { text: 'AM', startHour: 0 },
  { text: 'PM', startHour: 12 },
];

interface TimeDialogProps {
  title: string;
  /** `HH:mm`, as is the argument of `onConfirm`. */
  initialValue: string;
  onConfirm(value: string): void;
  onCancel(): void;
}

export function TimeDialog({ title, initialValue, onConfirm, onCancel }: TimeDialogProps) {
  const styles = useStyles();
  const [hours, setHours] = useState(parseTimeOfDay(initialValue).hours);
  const [minutes, setMinutes] = useState(parseTimeOfDay(initialValue).minutes);
  const periodStartHour = hours < 12 ? 0 : 12;
  const time = `${padTwoDigits(hours)}:${padTwoDigits(minutes)}`;

  return (
    <Dialog title={title} confirmLabel="Done" onConfirm={() => onConfirm(time)} onCancel={onCancel}>
      <View style={styles.picker}>
        <Text variant="display" align="center" isTabular aria-live="polite">
          {formatTimeOfDay(time)}
        </Text>
        <View role="radiogroup" aria-label="Hour" style={styles.grid}>
          {CLOCK_HOURS.map((clockHour) => (
            <PickerCell
              key={clockHour}
              text={String(clockHour)}
              label={`${clockHour} o’clock`}
              columnCount={6}
              isSelected={clockHour % 12 === hours % 12}
              onPress={() => setHours(periodStartHour + (clockHour % 12))}
            />
          ))}
        </View>
        <View role="radiogroup" aria-label="Minutes" style={styles.grid}>
          {MINUTES.map((option) => (
            <PickerCell
              key={option}
              text={`:${padTwoDigits(option)}`}
              label={`${option} minutes`}
              columnCount={6}
              isSelected={option === minutes}
              onPress={() => setMinutes(option)}
            />
          ))}
        </View>
        <View role="radiogroup" aria-label="AM or PM" style={styles.grid}>
          {PERIODS.map(({ text, startHour }) => (
            <PickerCell
              key={text}
              text={text}
              columnCount={2}
              isSelected={startHour === periodStartHour}
              onPress={() => setHours(startHour + (hours % 12))}
            />
          ))}
        </View>
      </View>
    </Dialog>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  picker: { gap: spacing.md, paddingTop: spacing.md, paddingHorizontal: spacing.md },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radii.lg,
    backgroundColor: colors.input,
  },
}));
