import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { PressableScale } from '@/components/pressable-scale';
import { Text } from '@/components/text';
import { capitalizeFirst, joinDetails } from '@/lib/text';
import { createStyles } from '@/theme/create-styles';

import { useAlerts } from '../api/use-alerts';
import { useAlertDetails } from '../hooks/use-alert-details';
import { type Alert, isEmergency } from '../lib/alert';
import { getAlertIcon } from '../lib/describe-alert';

/** Shows the most serious active emergency, or nothing. */
export function SevereAlertBanner() {
  const { alerts = [] } = useAlerts();
  const emergencies = alerts.filter(isEmergency);
  const alert = emergencies.find(({ severity }) => severity === 'extreme') ?? emergencies[0];
  return alert ? <AlertBanner alert={alert} otherCount={emergencies.length - 1} /> : null;
}

function AlertBanner({ alert, otherCount }: { alert: Alert; otherCount: number }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { period } = useAlertDetails(alert);

  function openAlerts() {
    if (otherCount > 0) navigation.navigate('Tabs', { screen: 'Alerts' });
    else navigation.navigate('AlertDetail', { alertId: alert.id });
  }

  return (
    <PressableScale aria-live="assertive" onPress={openAlerts} style={styles.banner}>
      <Icon name={getAlertIcon(alert)} color="onPrimary" />
      <View style={styles.texts}>
        <Text variant="label" weight="semibold" color="onPrimary">
          {alert.title}
        </Text>
        <Text variant="caption" color="onPrimary">
          {joinDetails(capitalizeFirst(period), otherCount > 0 ? `${otherCount} more` : null)}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="onPrimary" />
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.dangerFill,
    boxShadow: shadows.floating,
  },
  texts: { flex: 1 },
}));
