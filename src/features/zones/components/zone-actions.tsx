import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Row } from '@/components/row';
import { useToast } from '@/components/toast';
import { openDirections } from '@/lib/open-directions';

import type { Zone } from '../lib/zone';

interface ZoneActionsProps {
  zone: Zone;
  isClosed: boolean;
}

export function ZoneActions({ zone, isClosed }: ZoneActionsProps) {
  const navigation = useNavigation();
  const showToast = useToast();
  const isFree = zone.ratePerHour === 0;

  function navigateToZone() {
    openDirections(zone.center, 'driving').catch(() =>
      showToast({ tone: 'danger', title: 'Couldn’t open a maps app' }),
    );
  }

  return (
    <Row isWrapping>
      <Button
        label="Navigate"
        icon="navigate-outline"
        variant="outlined"
        onPress={navigateToZone}
        style={styles.secondary}
      />
      <Button
        label={isFree ? 'Park here' : 'Start meter timer'}
        icon={isFree ? 'car-outline' : 'timer-outline'}
        isDisabled={isClosed}
        onPress={() =>
          navigation.navigate(
            'Tabs',
            { screen: 'Park', params: { zoneId: zone.id } },
            { pop: true },
          )
        }
        style={styles.primary}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ secondary: { flexGrow: 1 }, primary: { flexGrow: 3 } });
