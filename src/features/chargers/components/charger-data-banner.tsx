import { DataStatusBanner } from '@/features/zones/components/data-status-banner';

import { useChargers } from '../api/use-chargers';

export function ChargerDataBanner() {
  const { data, fetchedAt } = useChargers();
  return <DataStatusBanner fetchedAt={fetchedAt} sourceUpdatedAt={data?.checkedAt ?? null} />;
}
