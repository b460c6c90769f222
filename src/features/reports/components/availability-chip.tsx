import { StatusChip } from '@/components/status-chip';

import { useZoneAvailability } from '../api/use-availability';
import { describeAvailability } from '../lib/availability';

interface AvailabilityChipProps {
  zoneId: string;
  /** True while parking is not allowed, when an empty curb must not read as "Open". */
  isClosed?: boolean;
}

export function AvailabilityChip({ zoneId, isClosed }: AvailabilityChipProps) {
  const availability = useZoneAvailability(zoneId);
  return isClosed ? (
    <StatusChip label="Closed" tone="danger" icon="ban" />
  ) : (
    <StatusChip {...describeAvailability(availability)} />
  );
}
