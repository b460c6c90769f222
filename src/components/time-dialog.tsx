import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TimePicker } from 'react-native-paper-dates';

import { padTwoDigits, parseTimeOfDay } from '@/lib/date-only';
import { spacing } from '@/theme/metrics';

import { Dialog } from './dialog';
import { InlineAction } from './inline-action';
import { PICKER_LOCALE, type PickerDialogProps } from './picker-field';

export function TimeDialog({ title, initialValue, onConfirm, onCancel }: PickerDialogProps) {
  const [time, setTime] = useState(parseTimeOfDay(initialValue));
  const [focusedUnit, setFocusedUnit] = useState<'hours' | 'minutes'>('hours');
  const [isTyping, setIsTyping] = useState(false);

  return (
    <Dialog
      title={title}
      confirmLabel="Done"
      onConfirm={() => onConfirm(`${padTwoDigits(time.hours % 24)}:${padTwoDigits(time.minutes)}`)}
      onCancel={onCancel}
    >
      <View style={styles.picker}>
        <TimePicker
          {...time}
          locale={PICKER_LOCALE}
          use24HourClock={false}
          inputType={isTyping ? 'keyboard' : 'picker'}
          inputFontSize={40}
          focused={focusedUnit}
          onFocusInput={setFocusedUnit}
          onChange={({ hours, minutes, focused }) => {
            setTime({ hours, minutes });
            setFocusedUnit(focused ?? focusedUnit);
          }}
        />
        <InlineAction
          label={isTyping ? 'Use the clock' : 'Type the time'}
          onPress={() => setIsTyping(!isTyping)}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ picker: { alignItems: 'center', paddingTop: spacing.lg } });
