import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { Row } from '@/components/row';
import { StatusChip } from '@/components/status-chip';
import { Text } from '@/components/text';
import { joinDetails } from '@/lib/text';
import { useIsLargeText } from '@/lib/use-is-large-text';
import { spacing } from '@/theme/metrics';

import { useAlertDetails } from '../hooks/use-alert-details';
import type { Alert } from '../lib/alert';
import { getAlertIcon, SEVERITY_STYLES } from '../lib/describe-alert';

export function AlertCard({ alert }: { alert: Alert }) {
  const navigation = useNavigation();
  const { period, coveredPlaces } = useAlertDetails(alert);
  const isLargeText = useIsLargeText();
  const { label, tone } = SEVERITY_STYLES[alert.severity];

  return (
    <Card
      stripe={tone}
      style={styles.card}
      onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
    >
      <Row gap="md">
        {!isLargeText && <IconTile icon={getAlertIcon(alert)} tone={tone} />}
        <Row isWrapping justify="space-between" style={styles.heading}>
          <Text variant="bodyStrong" style={isLargeText ? styles.fullWidth : styles.title}>
            {alert.title}
          </Text>
          <StatusChip label={label} tone={tone} />
        </Row>
      </Row>
      {!!alert.summary && (
        <Text variant="small" color="secondary" numberOfLines={3}>
          {alert.summary}
        </Text>
      )}
      <Text variant="caption">{joinDetails(alert.publisher, period, coveredPlaces)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingLeft: spacing.lg + spacing.xs },
  heading: { flex: 1 },
  // The chip moves below the title where less than this width would remain.
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  fullWidth: { width: '100%' },
});
