import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { type CityClock, describeDeadline } from '@/features/zones/lib/describe-deadline';
import type { ParkingDeadline } from '@/features/zones/lib/get-parking-deadline';

export function DeadlinePreview({ deadline, ...clock }: CityClock & { deadline: ParkingDeadline }) {
  const { overline, headline, reason, tone } = describeDeadline(deadline, clock);
  return (
    <View accessible style={styles.texts}>
      <Text variant="overline">{overline}</Text>
      <Text variant="stat" color={tone}>
        {headline}
      </Text>
      <Text variant="small" color="caption">
        {reason}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ texts: { gap: 2 } });
