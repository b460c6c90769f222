import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Row } from '@/components/row';
import { StatusChip } from '@/components/status-chip';
import { joinDetails } from '@/lib/text';
import { SyncBadge } from '@/sync/components/sync-badge';
import type { Synced } from '@/sync/overlay-writes';
import { spacing } from '@/theme/metrics';

import type { Permit } from '../api/use-permits';
import type { Vehicle } from '../api/use-vehicles';
import { describePermitExpiry, formatPermitZone } from '../lib/permit';
import { LicensePlate } from './license-plate';

interface VehicleCardProps {
  vehicle: Synced<Vehicle>;
  permits: Synced<Permit>[];
  today: string;
}

export function VehicleCard({ vehicle, permits, today }: VehicleCardProps) {
  const navigation = useNavigation();
  const vehicleId = vehicle.id;

  return (
    <ListGroup>
      <ListRow
        title={vehicle.nickname}
        leading={<IconTile icon="car" />}
        onPress={() => navigation.navigate('VehicleForm', { vehicleId })}
      >
        <Row isWrapping style={styles.badges}>
          <LicensePlate vehicle={vehicle} />
          {vehicle.isEv && <StatusChip label="Electric" tone="success" icon="flash" />}
          <SyncBadge sync={vehicle.sync} />
        </Row>
      </ListRow>
      {permits.map((permit) => {
        const { label, tone, detail } = describePermitExpiry(permit.expiresOn, today);
        return (
          <ListRow
            key={permit.id}
            icon="id-card"
            tone={tone}
            title={`${formatPermitZone(permit)} permit`}
            subtitle={joinDetails(permit.type, detail)}
            onPress={() => navigation.navigate('PermitForm', { vehicleId, permitId: permit.id })}
          >
            <Row isWrapping style={styles.badges}>
              <StatusChip label={label} tone={tone} />
              <SyncBadge sync={permit.sync} />
            </Row>
          </ListRow>
        );
      })}
      <ListRow
        title="Add permit"
        titleColor="accent"
        aria-label={`Add permit for ${vehicle.nickname}`}
        leading={
          <Row justify="center" style={styles.addIcon}>
            <Icon name="add" size={22} color="accent" />
          </Row>
        }
        trailing={null}
        onPress={() => navigation.navigate('PermitForm', { vehicleId })}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({ badges: { marginTop: spacing.xs }, addIcon: { width: 40 } });
