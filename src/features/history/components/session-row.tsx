import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { formatCompactDate } from '@/lib/format-date';
import { formatDuration } from '@/lib/format-duration';
import { formatMoney } from '@/lib/format-number';
import { formatTime } from '@/lib/format-time';
import { joinDetails } from '@/lib/text';
import { getZonedDate } from '@/lib/zoned-time';

import type { HistorySession } from '../api/use-history';

interface SessionRowProps {
  session: HistorySession;
  today: string;
  timeZone: string | undefined;
}

export function SessionRow({ session, today, timeZone }: SessionRowProps) {
  const navigation = useNavigation();
  const { zoneId, cost, startedAt, isRunning } = session;
  const dateText = formatCompactDate(getZonedDate(startedAt, timeZone), today);

  return (
    <ListGroup>
      <ListRow
        title={session.zoneName ?? 'Meter timer'}
        subtitle={joinDetails(dateText, formatTime(startedAt, timeZone), session.vehicleName)}
        onPress={zoneId ? () => navigation.navigate('ZoneDetail', { zoneId }) : undefined}
        trailing={
          <View style={styles.values}>
            {!!cost && (
              <Text variant="bodyStrong" isTabular>
                {formatMoney(cost)}
              </Text>
            )}
            <Text variant="caption" color={isRunning ? 'success' : 'caption'} isTabular>
              {isRunning ? 'Running' : formatDuration(session.parkedMinutes)}
            </Text>
          </View>
        }
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({ values: { alignItems: 'flex-end' } });
