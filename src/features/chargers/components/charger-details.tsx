import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Row } from '@/components/row';
import { SectionLabel } from '@/components/section-label';
import { StatusChip } from '@/components/status-chip';
import { Text } from '@/components/text';
import { useOpenLink } from '@/components/use-open-link';
import { PinPicker } from '@/features/map/components/pin-picker';
import { useOrigin } from '@/features/map/hooks/use-origin';
import { formatCount } from '@/lib/format-number';
import { getDistanceMeters } from '@/lib/geometry';
import { useDistanceFormatter } from '@/lib/use-distance-formatter';

import { type Charger, CONNECTOR_NAMES, formatPower, getPhoneUrl } from '../lib/charger';
import { ChargerStatusChips } from './charger-status-chips';

const NOT_LISTED = 'Not listed';

export function ChargerDetails({ charger }: { charger: Charger }) {
  const origin = useOrigin();
  const formatDistance = useDistanceFormatter();
  const openLink = useOpenLink();
  const { phone, portCount } = charger;
  const distance =
    origin && `${formatDistance(getDistanceMeters(origin.point, charger))} from ${origin.label}`;

  return (
    <>
      <Card>
        <View style={styles.heading}>
          <Text variant="cardTitle" role="heading">
            {charger.name}
          </Text>
          <Text variant="small" color="caption">
            {[charger.address, distance].filter(Boolean).join('\n')}
          </Text>
        </View>
        <Row isWrapping>
          <StatusChip
            label={portCount ? formatCount(portCount, 'port') : 'Ports not listed'}
            tone="neutral"
          />
          {charger.fastPortCount > 0 && <StatusChip label="DC fast" icon="flash" tone="accent" />}
          <ChargerStatusChips charger={charger} />
        </Row>
        <PinPicker point={{ lat: charger.lat, lng: charger.lng }} height={140} />
      </Card>

      <SectionLabel>Plugs</SectionLabel>
      <ListGroup>
        {charger.connectors.map(({ type, powerKw, portCount: plugCount }) => (
          <ListRow
            key={`${type}:${powerKw}`}
            icon="flash"
            tone={charger.isOutOfService ? 'neutral' : 'success'}
            title={CONNECTOR_NAMES[type]}
            subtitle={plugCount ? formatCount(plugCount, 'plug') : null}
            trailing={
              <Text variant={powerKw === null ? 'caption' : 'subhead'} isTabular>
                {formatPower(powerKw)}
              </Text>
            }
          />
        ))}
        {charger.connectors.length === 0 && <ListRow title={NOT_LISTED} />}
      </ListGroup>

      <SectionLabel>Station</SectionLabel>
      <ListGroup>
        <ListRow icon="time" title="Hours" subtitle={charger.hours ?? NOT_LISTED} />
        <ListRow icon="card" title="Price" subtitle={charger.pricing ?? NOT_LISTED} />
        <ListRow icon="globe" title="Network" subtitle={charger.network ?? NOT_LISTED} />
        {!!phone && (
          <ListRow
            icon="call"
            title="Call"
            subtitle={phone}
            onPress={() => openLink(getPhoneUrl(phone))}
          />
        )}
      </ListGroup>
      <Text variant="caption" align="center">
        From the U.S. Department of Energy. It doesn’t show whether a port is in use.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ heading: { gap: 2 } });
