import { Text } from '@/components/text';
import { useZoneAvailability } from '@/features/reports/api/use-availability';
import { formatAge } from '@/lib/format-time';

export function GarageCountAge({ zoneId, now }: { zoneId: string; now: number }) {
  const { vacantCount, computedAt } = useZoneAvailability(zoneId);
  return (
    <Text variant="caption">
      {vacantCount !== null && computedAt
        ? `City count, ${formatAge(computedAt, now)}`
        : 'No live count'}
    </Text>
  );
}
