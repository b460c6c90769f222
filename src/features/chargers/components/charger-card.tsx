import { useNavigation } from '@react-navigation/native';

import { Card } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { ItemLayout } from '@/components/item-layout';
import { Row } from '@/components/row';
import { StatusChip } from '@/components/status-chip';
import { Text } from '@/components/text';
import { useOrigin } from '@/features/map/hooks/use-origin';
import { formatCount } from '@/lib/format-number';
import { getDistanceMeters } from '@/lib/geometry';
import { joinDetails } from '@/lib/text';
import { useDistanceFormatter } from '@/lib/use-distance-formatter';

import { useConnectorFilter } from '../hooks/use-connector-filter';
import { type Charger, formatConnectorNames, formatPower, getMaxPowerKw } from '../lib/charger';
import { ChargerStatusChips } from './charger-status-chips';

export function ChargerCard({ charger }: { charger: Charger }) {
  const navigation = useNavigation();
  const origin = useOrigin();
  const formatDistance = useDistanceFormatter();
  const { connectorType } = useConnectorFilter();
  const powerKw = getMaxPowerKw(charger, connectorType);
  const plugNames = formatConnectorNames(charger);

  return (
    <Card onPress={() => navigation.navigate('ChargerDetail', { chargerId: charger.id })}>
      <ItemLayout
        align="flex-start"
        leading={
          <IconTile
            icon={charger.isOutOfService ? 'flash-off' : 'flash'}
            tone={charger.isOutOfService ? 'neutral' : 'success'}
          />
        }
        trailing={
          origin && (
            <Text variant="label" weight="semibold" isTabular>
              {formatDistance(getDistanceMeters(origin.point, charger))}
            </Text>
          )
        }
      >
        <Text variant="bodyStrong">{charger.name}</Text>
        <Text variant="caption">{joinDetails(charger.address, charger.network)}</Text>
      </ItemLayout>
      <Row isWrapping>
        <StatusChip label={formatPower(powerKw)} tone={powerKw === null ? 'neutral' : 'accent'} />
        {!!plugNames && <StatusChip label={plugNames} tone="neutral" />}
        {!!charger.portCount && (
          <StatusChip label={formatCount(charger.portCount, 'port')} tone="neutral" />
        )}
        <ChargerStatusChips charger={charger} />
      </Row>
    </Card>
  );
}
