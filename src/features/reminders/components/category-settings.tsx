import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { TimeDialog } from '@/components/time-dialog';
import { formatTimeOfDay } from '@/lib/format-time';
import { useIsLargeText } from '@/lib/use-is-large-text';
import { createStyles } from '@/theme/create-styles';

import { useNotificationPreferences } from '../api/use-notification-preferences';
import type { CategoryDescription } from '../lib/category-sections';
import { ReminderSwitch } from './reminder-switch';

/** The width of a row's icon tile, to align the time's label with the row's title. */
const ICON_WIDTH = 40;

export function CategorySettings({ timeLabel, ...switchProps }: CategoryDescription) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { getPreference, updatePreference } = useNotificationPreferences();
  const { category, title } = switchProps;
  const { enabled, time } = getPreference(category);

  function saveTime(nextTime: string) {
    setIsPickerOpen(false);
    void updatePreference(category, { time: nextTime });
  }

  return (
    <View>
      <ReminderSwitch {...switchProps} />
      {enabled && timeLabel && (
        <Row isWrapping style={[styles.timeRow, !isLargeText && styles.indented]}>
          <Text variant="caption" style={isLargeText ? styles.stackedTimeLabel : styles.timeLabel}>
            {timeLabel}
          </Text>
          <Button
            label={formatTimeOfDay(time)}
            aria-label={`${title} reminder time, ${formatTimeOfDay(time)}`}
            variant="tonal"
            isCompact
            onPress={() => setIsPickerOpen(true)}
          />
        </Row>
      )}
      {isPickerOpen && (
        <TimeDialog
          title={title}
          initialValue={time}
          onConfirm={saveTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  timeRow: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  indented: { marginLeft: ICON_WIDTH + spacing.md },
  timeLabel: { flex: 1 },
  stackedTimeLabel: { width: '100%' },
}));
