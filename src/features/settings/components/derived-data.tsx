import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { SectionLabel } from '@/components/section-label';

export function DerivedData() {
  return (
    <>
      <SectionLabel>What Evenside works out</SectionLabel>
      <ListGroup>
        <ListRow
          title="“Park until” times"
          subtitle="Calculated from the city’s sign records. When a sign is unclear, we pick the earlier time or tell you to check it."
        />
        <ListRow
          title="Blocks and sides"
          subtitle="Drawn from street centerlines. A sign that covers part of a block is applied to that whole side."
        />
        <ListRow
          title="Availability and the heatmap"
          subtitle="Estimated from drivers’ reports in the last hour. Garages use the city’s own counts."
        />
        <ListRow
          title="Sweeping, pickup and alternate-side dates"
          subtitle="Projected from published schedules, seasons and holiday changes. Weather can move them."
        />
        <ListRow
          title="Addresses"
          subtitle="An address that the city’s list lacks may be placed by its block’s number range."
        />
        <ListRow
          title="Meter spend"
          subtitle="Estimated from the time you enter and the posted rate. We never see your payments."
        />
      </ListGroup>
    </>
  );
}
