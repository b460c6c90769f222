import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { ReminderStatus } from '@/features/reminders/components/reminder-status';
import { ReminderSwitch } from '@/features/reminders/components/reminder-switch';

import type { ScheduleRow } from '../lib/describe-schedules';
import { SCHEDULE_KINDS } from '../lib/schedule';

export function ScheduleList({ rows }: { rows: readonly ScheduleRow[] }) {
  return (
    <>
      <ListGroup>
        {rows.map(({ kind, subtitle, hasSchedule }) => {
          const rowProps = { ...SCHEDULE_KINDS[kind], subtitle };
          return hasSchedule ? (
            <ReminderSwitch
              key={kind}
              {...rowProps}
              category={kind}
              aria-label={`${rowProps.title} reminder. ${subtitle}`}
            />
          ) : (
            <ListRow key={kind} {...rowProps} />
          );
        })}
      </ListGroup>
      <ReminderStatus />
    </>
  );
}
