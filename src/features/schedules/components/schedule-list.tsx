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
        {rows.map(({ id, kind, title, subtitle, hasSchedule }) => {
          const rowProps = { ...SCHEDULE_KINDS[kind], title, subtitle };
          return hasSchedule ? (
            <ReminderSwitch
              key={id}
              {...rowProps}
              category={kind}
              aria-label={`${title} reminder. ${subtitle}`}
            />
          ) : (
            <ListRow key={id} {...rowProps} />
          );
        })}
      </ListGroup>
      {rows.some(({ hasSchedule }) => hasSchedule) && <ReminderStatus channel="schedules" />}
    </>
  );
}
