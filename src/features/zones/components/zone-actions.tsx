import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/row';
import { useOpenDirections } from '@/components/use-open-directions';
import { useIsCompactWidth } from '@/lib/use-is-compact-width';
import { useIsLargeText } from '@/lib/use-is-large-text';

import type { Zone } from '../lib/zone';
import { AlternativeZoneButton } from './alternative-zone-button';

interface ZoneActionsProps {
  zone: Zone;
  isClosed: boolean;
  onSelectZone(zoneId: string): void;
}

export function ZoneActions({ zone, isClosed, onSelectZone }: ZoneActionsProps) {
  const navigation = useNavigation();
  const openDirections = useOpenDirections();
  const isCompact = useIsCompactWidth();
  const isFree = zone.ratePerHour === 0;
  const timerLabel = useIsLargeText() ? 'Start timer' : 'Start meter timer';

  function navigateToZone() {
    openDirections(zone.center, 'driving');
  }

  return (
    <Row>
      {isCompact ? (
        <IconButton
          label="Navigate"
          icon="navigate-outline"
          variant="floating"
          onPress={navigateToZone}
        />
      ) : (
        <Button
          label="Navigate"
          icon="navigate-outline"
          variant="outlined"
          onPress={navigateToZone}
        />
      )}
      {isClosed ? (
        <AlternativeZoneButton
          closedZone={zone}
          onSelectZone={onSelectZone}
          style={styles.primary}
        />
      ) : (
        <Button
          label={isFree ? 'Park here' : timerLabel}
          icon={isFree ? 'car-outline' : 'timer-outline'}

          onPress={() =>
            navigation.navigate(
              'Tabs',
              { screen: 'Park', params: { zoneId: zone.id } },
              { pop: true },
            )
          }
          style={styles.primary}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ primary: { flex: 1 } });
