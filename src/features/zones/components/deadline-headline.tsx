import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';

import { type CityClock, describeDeadline } from '../lib/describe-deadline';
import type { ParkingDeadline } from '../lib/get-parking-deadline';

interface DeadlineHeadlineProps {
  deadline: ParkingDeadline;
  clock: CityClock;
  variant?: 'display' | 'stat';
}

export function DeadlineHeadline({ deadline, clock, variant = 'display' }: DeadlineHeadlineProps) {
  const { overline, headline, reason, tone } = describeDeadline(deadline, clock);
  return (
    <View accessible style={styles.texts}>
      <Text variant="overline">{overline}</Text>
      <Text variant={variant} color={tone}>
        {headline}
      </Text>
      <Text variant="small" color="caption">
        {reason}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ texts: { gap: 2 } });
