import { StatusChip } from '@/components/status-chip';

import type { Charger } from '../lib/charger';

export function ChargerStatusChips({ charger }: { charger: Charger }) {
  return (
    <>
      {charger.isOutOfService && <StatusChip label="Out of service" tone="danger" />}
      {charger.isRestricted && <StatusChip label="Restricted access" tone="warning" />}
    </>
  );
}
