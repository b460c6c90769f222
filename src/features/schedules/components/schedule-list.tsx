import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';

import type { ScheduleRow } from '../lib/describe-schedules';
import { SCHEDULE_KINDS } from '../lib/schedule';

export function ScheduleList({ rows }: { rows: readonly ScheduleRow[] }) {
  return (
    <ListGroup>
      {rows.map(({ kind, subtitle }) => (
        <ListRow key={kind} {...SCHEDULE_KINDS[kind]} subtitle={subtitle} />
      ))}
    </ListGroup>
  );
}
