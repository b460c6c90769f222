import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { joinDetails } from '@/lib/text';

import { useZone } from '../api/use-zone';
import { useParkingDeadline } from '../hooks/use-parking-deadline';
import { formatZoneSide } from '../lib/describe-zone';

interface OppositeSideProps {
  zoneId: string | null;
  onSelectZone(zoneId: string): void;
}

export function OppositeSide({ zoneId, onSelectZone }: OppositeSideProps) {
  const { zone } = useZone(zoneId);
  const deadline = useParkingDeadline(zone);
  if (!zone || !deadline) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon="swap-horizontal"
        title="Other side of the street"
        subtitle={joinDetails(formatZoneSide(zone), deadline.text.summary)}
        onPress={() => onSelectZone(zone.id)}
      />
    </ListGroup>
  );
}
